import { getEffectiveRateHz, getMainsAliases } from './mains';

describe('getMainsAliases', () => {
  it.each([
    [20, 50, 10, 'unreliable'],
    [20, 60, 0, 'invisible'],
    [50, 50, 0, 'invisible'],
    [50, 60, 10, 'visible'],
    [100, 50, 50, 'unreliable'],
    [100, 60, 40, 'visible'],
    [49.75, 50, 0.25, 'invisible'],
    [100.5, 50, 50, 'unreliable'],
  ])('at %d Hz puts %d Hz mains at %d Hz: %s', (rateHz, mainsHz, aliasHz, visibility) => {
    expect(getMainsAliases(rateHz)).toContainEqual({ mainsHz, aliasHz, visibility });
  });
});

describe('getEffectiveRateHz', () => {
  it.each([
    [undefined, 50],
    [49, 50],
    [10, 10],
  ])('treats a count of %s at a request of 50 Hz as %d Hz', (countedHz, expectedHz) => {
    expect(getEffectiveRateHz(50, countedHz)).toBe(expectedHz);
  });
});
