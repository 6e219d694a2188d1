const LOOP_SIZES = [1, 0.7, 0.49, 0.34, 0.23, 0.14];
const SEGMENT_COUNT = 72;

export const DIPOLE_VIEW_BOX = '-105 -62 210 124';
export const DIPOLE_ASPECT_RATIO = 210 / 124;
export const DIPOLE_TILT_DEGREES = -18;

/** Returns the field line r = L·sin²θ on both sides of a dipole at the origin, as an SVG path. */
function createLoopPath(length: number): string {
  const points = Array.from({ length: SEGMENT_COUNT * 2 }, (_, index) => {
    const angle = (Math.PI * index) / SEGMENT_COUNT;
    const radius = length * Math.sin(angle) ** 2;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${points.join('L')}Z`;
}

/** The app's motif, outermost line first. The icon and the splash screen use it too. */
export const DIPOLE_LOOPS = LOOP_SIZES.map((size, index) => ({
  path: createLoopPath(100 * size),
  opacity: 0.3 + (0.7 * index) / (LOOP_SIZES.length - 1),
}));
