const MINIMUM_PITCH_HZ = 200;
const MAXIMUM_PITCH_HZ = 1200;
/** The range spans 31.02 semitones, so 31 equal steps reach both ends exactly. */
const STEP_COUNT = 31;

/** Returns 200 + 1,000·n Hz to the nearest semitone, since each rate change can cause a dropout. */
export function getPitchHz(normalizedDelta: number): number {
  const exactPitchHz = MINIMUM_PITCH_HZ + (MAXIMUM_PITCH_HZ - MINIMUM_PITCH_HZ) * normalizedDelta;
  const rangeRatio = MAXIMUM_PITCH_HZ / MINIMUM_PITCH_HZ;
  const position = Math.log(exactPitchHz / MINIMUM_PITCH_HZ) / Math.log(rangeRatio);
  return MINIMUM_PITCH_HZ * rangeRatio ** (Math.round(position * STEP_COUNT) / STEP_COUNT);
}
