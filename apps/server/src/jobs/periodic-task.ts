/**
 * Runs `runTask` in this process every `intervalMs`, skipping a turn while a run is in progress.
 * @param runTask Must not reject.
 * @returns The function that stops the timer and waits for the run in progress.
 */
export function startPeriodicTask(
  intervalMs: number,
  runTask: () => Promise<void>,
): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  const timer = setInterval(() => {
    activeRun ??= runTask().finally(() => {
      activeRun = null;
    });
  }, intervalMs);

  return async () => {
    clearInterval(timer);
    await activeRun;
  };
}
