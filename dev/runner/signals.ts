/** Resolves on Ctrl-C, termination or hang-up. Repeated signals do not interrupt the shutdown. */
export function waitForStopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signalName, () => resolve());
    }
  });
}
