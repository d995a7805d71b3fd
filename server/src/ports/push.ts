export interface PushMessage {
  platform: 'ios' | 'android' | 'web';
  token: string;
  notificationId: string;
  title: string;
  body: string;
  /** The app path to open. */
  link: string;
}

export interface Push {
  /** `unregistered` means the token is dead and will be forgotten. Reject to be retried. */
  send(message: PushMessage): Promise<'accepted' | 'unregistered'>;
}
