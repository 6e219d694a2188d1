import { comparePasses } from './comparePasses';

const createPass = (getChangeUt) =>
  Array.from({ length: 200 }, (_, index) => 48 + getChangeUt(index));

function createPeak(heightUt, centerIndex = 100) {
  return createPass((index) => heightUt * Math.exp(-(((index - centerIndex) / 8) ** 2)));
}

describe('comparePasses', () => {
  it.each([
    ['identical passes', createPeak(40)],
    ['a pass that is 10 points late', createPeak(40, 110)],
    ['a pass that is 10 points early', createPeak(40, 90)],
    ['a pass of half the height', createPeak(20)],
  ])('gives high-correlation for %s', (_, pass) => {
    expect(comparePasses([createPeak(40), pass])).toEqual({
      result: 'high-correlation',
      repeatability: expect.closeTo(1),
      hasUnequalSpans: false,
    });
  });

  it('gives moderate-correlation for the same shape at a tenth of the height', () => {
    expect(comparePasses([createPeak(40), createPeak(4)])).toMatchObject({
      result: 'moderate-correlation',
      hasUnequalSpans: true,
    });
  });

  it('gives moderate-correlation for a score between 0.6 and 0.8', () => {
    expect(comparePasses([createPeak(40), createPeak(40, 116)])).toMatchObject({
      result: 'moderate-correlation',
      hasUnequalSpans: false,
    });
  });

  it.each([
    ['a peak beyond the largest shift', createPeak(40, 122)],
    ['an inverted pass', createPeak(-40)],
  ])('gives low-correlation for %s', (_, pass) => {
    expect(comparePasses([createPeak(40), pass]).result).toBe('low-correlation');
  });

  it('scores a pair with a constant pass as 0', () => {
    expect(comparePasses([createPeak(40), createPass(() => 0.1)]).repeatability).toBe(0);
  });

  it('averages over all pairs', () => {
    const passes = [createPeak(40), createPeak(40), createPass(() => 0)];
    expect(comparePasses(passes).repeatability).toBeCloseTo(1 / 3);
  });

  it('gives no-signal, without a score, if every pass spans less than 2 µT', () => {
    expect(comparePasses([createPeak(1.9), createPeak(1.9)])).toEqual({ result: 'no-signal' });
  });

  it('gives a score if one pass spans 2 µT', () => {
    expect(comparePasses([createPeak(2), createPeak(1.9)]).result).toBe('high-correlation');
  });
});
