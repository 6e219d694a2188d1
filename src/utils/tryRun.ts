/** Runs `operation`, and returns false if it throws. */
export function tryRun(operation: () => void): boolean {
  try {
    operation();
    return true;
  } catch {
    return false;
  }
}
