type Handler<Event> = (event: Event) => Promise<void>;

interface DeferredHandler<Event> {
  setHandler(handler: Handler<Event>): void;
  /** Waits until a handler is set, then runs it. Events start in the order of their arrival. */
  handleEvent: Handler<Event>;
}

export function createDeferredHandler<Event>(): DeferredHandler<Event> {
  let currentHandler: Handler<Event> | undefined;
  let markReady: () => void;
  const ready = new Promise<void>((resolve) => {
    markReady = resolve;
  });

  return {
    setHandler(handler) {
      currentHandler = handler;
      markReady();
    },
    async handleEvent(event) {
      await ready;
      await currentHandler?.(event);
    },
  };
}
