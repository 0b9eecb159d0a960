/** `hanging` holds every call until the mode changes. */
export type ServiceMode = 'working' | 'failing' | 'hanging';

interface ModeSwitch {
  setMode(mode: ServiceMode): void;
  /** Resolves with the mode as soon as it is not `hanging`. */
  waitForMode(): Promise<Exclude<ServiceMode, 'hanging'>>;
}

export function createModeSwitch(): ModeSwitch {
  let mode: ServiceMode = 'working';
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
