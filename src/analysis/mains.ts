const MAINS_FREQUENCIES_HZ = [50, 60] as const;
/** Covers the drift of the mains and of the sensor's clock. */
const FREQUENCY_TOLERANCE_HZ = 1;
const RATE_TOLERANCE = 0.1;

export interface MainsAlias {
  readonly mainsHz: number;
  /** Where this mains frequency appears in the spectrum. */
  readonly aliasHz: number;
  /** `invisible` looks constant. `unreliable` is at the Nyquist frequency, and fades with phase. */
  readonly visibility: 'visible' | 'invisible' | 'unreliable';
}

function getVisibility(aliasHz: number, sampleRateHz: number): MainsAlias['visibility'] {
  if (aliasHz < FREQUENCY_TOLERANCE_HZ) return 'invisible';
  return sampleRateHz / 2 - aliasHz < FREQUENCY_TOLERANCE_HZ ? 'unreliable' : 'visible';
}

export function getMainsAliases(sampleRateHz: number): MainsAlias[] {
  return MAINS_FREQUENCIES_HZ.map((mainsHz) => {
    const aliasHz = Math.abs(mainsHz - sampleRateHz * Math.round(mainsHz / sampleRateHz));
    return { mainsHz, aliasHz, visibility: getVisibility(aliasHz, sampleRateHz) };
  });
}

/** The one-second count varies by a sample, so it is used only if it is far from the request. */
export function getEffectiveRateHz(requestedHz: number, countedHz: number | undefined): number {
  if (countedHz === undefined) return requestedHz;
  return Math.abs(countedHz / requestedHz - 1) <= RATE_TOLERANCE ? requestedHz : countedHz;
}
