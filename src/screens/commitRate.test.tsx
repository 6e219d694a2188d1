import {
  measureCommitRate,
  measureCoveredCommitCount,
  LIVE_SCREENS,
} from '@dev/testing/commitRate';

describe.each(LIVE_SCREENS)('$name at 100 Hz', (liveScreen) => {
  it('commits at most 10 times in any second', async () => {
    const commitRate = await measureCommitRate(liveScreen);
    expect(commitRate).toBeGreaterThan(5);
    expect(commitRate).toBeLessThanOrEqual(10);
  });

  it('does not commit while another screen covers it', async () => {
    expect(await measureCoveredCommitCount(liveScreen)).toBe(0);
  });
});
