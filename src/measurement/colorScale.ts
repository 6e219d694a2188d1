const MAXIMUM_HUE_DEGREES = 220;
const SATURATION = 0.9;
const LIGHTNESS = 0.55;

/** sRGB components from 0 to 1. */
export interface RgbColor {
  readonly red: number;
  readonly green: number;
  readonly blue: number;
}

/** Returns n: the delta as a fraction of the range, from 0 to 1. It is 0 without a baseline. */
export function normalizeDelta(deltaUt: number | null, rangeUt: number): number {
  return Math.min(1, (deltaUt ?? 0) / rangeUt);
}

/** Returns hsl(220 × (1 − n), 90%, 55%): blue at 0, red at 1. */
export function getFieldRgb(normalizedDelta: number): RgbColor {
  'worklet';
  const hueDegrees = MAXIMUM_HUE_DEGREES * (1 - normalizedDelta);
  const amplitude = SATURATION * Math.min(LIGHTNESS, 1 - LIGHTNESS);
  // The HSL conversion of CSS Color 4.
  const getComponent = (sectorOffset: number) => {
    const sector = (sectorOffset + hueDegrees / 30) % 12;
    return LIGHTNESS - amplitude * Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
  };
  return { red: getComponent(0), green: getComponent(8), blue: getComponent(4) };
}

export function getFieldColor(normalizedDelta: number): string {
  'worklet';
  const { red, green, blue } = getFieldRgb(normalizedDelta);
  return `rgb(${Math.round(red * 255)}, ${Math.round(green * 255)}, ${Math.round(blue * 255)})`;
}
