import type { Position } from '@/services/ArPose';

const SPEED_M_PER_SECOND = 0.5;
const STEP_SECONDS = 0.25;
const VIEWING_SECONDS = 2.5;
const VIEWING_POSITION = { x: 0, y: 0, z: 1.3 };
const ROW_COUNT = 12;
const ROWS_PER_STAGE = 4;
const ROW_SPACING_M = 0.055;
const HALF_WIDTH_M = 0.46;

interface Waypoint {
  readonly position: Position;
  readonly seconds: number;
}

/** Sweeps rows in front of the origin, and steps back after every few to look at them. */
function createWaypoints(): Waypoint[] {
  const waypoints = [{ position: VIEWING_POSITION, seconds: 0 }];
  const moveTo = (position: Position, durationSeconds: number) =>
    waypoints.push({ position, seconds: (waypoints.at(-1)?.seconds ?? 0) + durationSeconds });

  for (let row = 0; row < ROW_COUNT; row += 1) {
    const isFirstOfStage = row % ROWS_PER_STAGE === 0;
    if (isFirstOfStage) moveTo(VIEWING_POSITION, VIEWING_SECONDS);
    const x = row % 2 === 0 ? -HALF_WIDTH_M : HALF_WIDTH_M;
    const y = ((ROW_COUNT - 1) / 2 - row) * ROW_SPACING_M;
    moveTo({ x, y, z: 0.24 }, isFirstOfStage ? STEP_SECONDS : 0.2);
    moveTo({ x: 0, y: y + 0.008, z: 0.28 }, HALF_WIDTH_M / SPEED_M_PER_SECOND);
    moveTo({ x: -x, y, z: 0.24 }, HALF_WIDTH_M / SPEED_M_PER_SECOND);
    if (row % ROWS_PER_STAGE === ROWS_PER_STAGE - 1) moveTo(VIEWING_POSITION, STEP_SECONDS);
  }
  return waypoints;
}

const WAYPOINTS = createWaypoints();
export const SCAN_PATH_SECONDS = WAYPOINTS.at(-1)?.seconds ?? 0;

/** Returns the camera's position. The path repeats, and begins with a rest far from the origin. */
export function getScanPosition(elapsedSeconds: number): Position {
  const seconds = Math.max(0, elapsedSeconds) % SCAN_PATH_SECONDS;
  const index = WAYPOINTS.findIndex((waypoint) => waypoint.seconds > seconds);
  const [from, to] = WAYPOINTS.slice(index - 1, index + 1);
  if (from === undefined || to === undefined) return VIEWING_POSITION;
  const fraction = (seconds - from.seconds) / (to.seconds - from.seconds);
  const interpolate = (axis: keyof Position) =>
    from.position[axis] + (to.position[axis] - from.position[axis]) * fraction;
  return { x: interpolate('x'), y: interpolate('y'), z: interpolate('z') };
}
