import type { Position } from '@/services/ArPose';

export const EARTH_FIELD_UT = { x: 12, y: -9.2, z: -45.6 };
const NOISE_UT = 0.13;

/** Returns a function that adds repeatable Gaussian sensor noise to a field. */
export function createNoise(seed = 1): (field: Position) => Position {
  let state = seed;
  // The Park–Miller generator and the Box–Muller transform.
  const getUniform = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const getNoiseUt = () =>
    NOISE_UT * Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
  return ({ x, y, z }) => ({ x: x + getNoiseUt(), y: y + getNoiseUt(), z: z + getNoiseUt() });
}

/** Returns Earth's field plus that of a dipole at the origin that points along −z. */
export function getDipoleField({ x, y, z }: Position, strengthUtM3: number): Position {
  const distanceM = Math.hypot(x, y, z);
  const factor = -strengthUtM3 / distanceM ** 5;
  return {
    x: EARTH_FIELD_UT.x + factor * 3 * z * x,
    y: EARTH_FIELD_UT.y + factor * 3 * z * y,
    z: EARTH_FIELD_UT.z + factor * (3 * z * z - distanceM ** 2),
  };
}

/** Returns Earth's field with `changeUt` added to its magnitude. */
export function getScaledField(changeUt: number): Position {
  const { x, y, z } = EARTH_FIELD_UT;
  const factor = 1 + changeUt / Math.hypot(x, y, z);
  return { x: x * factor, y: y * factor, z: z * factor };
}
