/** `hanging` holds every call until the mode changes. */
export type ServiceMode = 'working' | 'failing' | 'hanging';

interface ModeSwitch<Mode> {
  setMode(mode: Mode): void;
  /** Resolves with the mode as soon as it is not `hanging`. */
  waitForMode(): Promise<Mode>;
}

export function createModeSwitch<Mode extends string = ServiceMode>(): ModeSwitch<
  Mode | ServiceMode
> {
  let mode: Mode | ServiceMode = 'working';
  const pendingCalls: (() => void)[] = [];

  return {
    setMode(nextMode) {
      mode = nextMode;
      pendingCalls.splice(0).forEach((resume) => resume());
    },
    async waitForMode() {
      while (mode === 'hanging') {
        await new Promise<void>((resolve) => pendingCalls.push(resolve));
      }
      return mode;
    },
  };
}
