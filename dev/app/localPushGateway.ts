import { notificationEvents } from '@mohar/domain/notifications/contract';
import { onSocketEvent } from '@/lib/api/socket';
import { newId } from '@/lib/newId';
import type { PushGateway } from '@/lib/pushGateway';

/** Stands in for a push service by turning the socket's notifications into pushes. */
export function localPushGateway(): PushGateway {
  const token = `local-${newId()}`;
  let registered = false;
  return {
    requestToken: async () => (globalThis.Notification?.permission === 'denied' ? null : token),
    register: async () => {
      registered = true;
    },
    unregister: async () => {
      registered = false;
    },
    onReceive: (handler) =>
      onSocketEvent(notificationEvents.created, ({ notification: { id, title, body, link }, push }) => {
        if (registered && push) handler({ notificationId: id, title, body, link, opened: false });
      }),
  };
}
