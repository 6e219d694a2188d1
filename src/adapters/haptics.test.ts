import { haptics } from './haptics';

const mockPlayFeedback = jest.fn();

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: async (type) => mockPlayFeedback(type),
  selectionAsync: async () => mockPlayFeedback('selection'),
}));

describe('haptics', () => {
  it.each([
    ['selection', 'selection'],
    ['confirmation', 'success'],
  ])('plays %s as the %s feedback', (kind, expected) => {
    mockPlayFeedback.mockClear();
    haptics.play(kind);
    expect(mockPlayFeedback.mock.calls).toEqual([[expected]]);
  });
});
