export interface PushMessage {
  notificationId: string;
  title: string;
  body: string;
  /** The app path that it opens. */
  link: string;
  /** True when the user has already tapped it, in the system's tray. */
  opened: boolean;
}

/** The device's side of a push service. The entry point hands one to `Root`. */
export interface PushGateway {
  /** Null without permission. It asks the user for that only when `mayAsk` is true. */
  requestToken: (options: { mayAsk: boolean }) => Promise<string | null>;
  register: (token: string) => Promise<void>;
  unregister: () => Promise<void>;
  /** Returns a function that stops listening. */
  onReceive: (handler: (message: PushMessage) => void) => () => void;
}
