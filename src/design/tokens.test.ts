import { COLORS } from './tokens';

function parseColor(color) {
  if (color.startsWith('#')) {
    return [...color.match(/\w\w/g).map((pair) => parseInt(pair, 16)), 1];
  }
  return color.match(/[\d.]+/g).map(Number);
}

/** Composites `layers`, bottom first, and returns the WCAG relative luminance. */
function getLuminance(...layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, above) =>
      below.map((value, index) => value + (above[index] - value) * above[3]),
    )
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors, foreground, background) {
  const luminances = [
    getLuminance(colors[foreground]),
    getLuminance(...background.split(' + ').map((name) => colors[name])),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const SURFACES = [
  'background',
  'surface',
  'glowPrimary',
  'glowSecondary',
  'glowPrimary + translucentSurface',
  'surface + track',
  'background + track',
];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => [
    ['textPrimary', surface],
    ['textSecondary', surface],
  ]),
  ['accent', 'surface'],
  ['accent', 'accentFill'],
  ['errorText', 'surface'],
  ['background', 'textPrimary'],
  ['onFill', 'brand'],
  ['onFill', 'heroStart'],
  ['onFill', 'destructiveFill'],
  ['onWarning', 'warningFill'],
  ['onToast', 'toastFill'],
  ['onToastSecondary', 'toastFill'],
];

const GRAPHIC_COLORS = ['seriesX', 'seriesY', 'seriesZ', 'controlBorder'];

describe.each(Object.entries(COLORS))('the %s theme', (_scheme, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (foreground, background) => {
    expect(getContrast(colors, foreground, background)).toBeGreaterThanOrEqual(4.5);
  });

  it.each(GRAPHIC_COLORS)('gives %s on a card a contrast of 3', (foreground) => {
    expect(getContrast(colors, foreground, 'surface')).toBeGreaterThanOrEqual(3);
  });
});
