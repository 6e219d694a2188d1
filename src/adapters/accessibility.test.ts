import { AccessibilityInfo } from 'react-native';

import { accessibility } from './accessibility';

describe('accessibility', () => {
  it('queues an announcement behind the current speech', () => {
    accessibility.announce('Baseline set');
    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Baseline set',
      { queue: true },
    );
  });

  it('reports the current Reduce Transparency setting, and then each change', async () => {
    AccessibilityInfo.isReduceTransparencyEnabled.mockResolvedValue(true);
    const listener = jest.fn();
    accessibility.subscribeToReduceTransparency(listener);
    await Promise.resolve();
    AccessibilityInfo.addEventListener.mock.lastCall[1](false);
    expect(listener.mock.calls).toEqual([[true], [false]]);
  });
});
