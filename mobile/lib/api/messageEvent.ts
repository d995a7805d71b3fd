// partysocket copies each message into a MessageEvent, which React Native does not have.
globalThis.MessageEvent ??= class extends Event {
  readonly data: unknown;

  constructor(type: string, { data }: { data?: unknown } = {}) {
    super(type);
    this.data = data;
  }
} as unknown as typeof MessageEvent;
