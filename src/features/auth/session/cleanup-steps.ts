/** Runs every step in order, also after one has thrown. Resolves to whether all of them succeeded. */
export async function runCleanupSteps(steps: (() => unknown)[]): Promise<boolean> {
  let isComplete = true;
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      console.warn('A session cleanup step threw, and the remaining steps continue', error);
      isComplete = false;
    }
  }
  return isComplete;
}
