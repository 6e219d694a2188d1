import { createPath, createVerticalAxis, getVerticalExtent, positionLabels } from './chartGeometry';

const identity = (value) => value;

it('widens the extent of sensor noise to 2 µT', () => {
  const noise = [
    [
      { x: 0, y: 47.9 },
      { x: 1, y: 48.1 },
    ],
  ];
  expect(getVerticalExtent(noise)).toEqual({ min: 47, max: 49 });
});

it('puts round ticks on an axis that contains the extent', () => {
  expect(createVerticalAxis({ min: 47.6, max: 99.1 })).toEqual({
    range: { min: 40, max: 100 },
    ticks: [40, 60, 80, 100],
  });
});

it('starts a subpath for each line, and draws a single point as a dot', () => {
  const lines = [
    [
      { x: 0, y: 1 },
      { x: 2, y: 3 },
    ],
    [{ x: 9, y: 9 }],
  ];
  expect(createPath(lines, identity, identity)).toBe('M0.0 1.0L2.0 3.0M9.0 9.0h0.1');
});

describe('positionLabels', () => {
  const position = (...values) =>
    positionLabels(
      values.map((value) => ({ value, text: `Mains ${value % 100}` })),
      identity,
      260,
    );

  it('shifts neighbouring labels apart', () => {
    const [first, second] = position(210, 260);
    expect(first.left + first.width).toBeLessThanOrEqual(second.left);
  });

  it('leaves out a label that could not reach its value', () => {
    expect(position(250, 260).map(({ text }) => text)).toEqual(['Mains 60']);
  });
});
