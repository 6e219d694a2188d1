import { keepAwake } from './keepAwake';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async (tag) => mockActiveTags.add(tag),
  deactivateKeepAwake: async (tag) => mockActiveTags.delete(tag),
}));

describe('keepAwake', () => {
  it('releases only the tag of the removed subscription', () => {
    keepAwake.activate('recording');
    keepAwake.activate('vision').remove();
    expect([...mockActiveTags]).toEqual(['recording']);
  });
});
