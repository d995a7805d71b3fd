import { say } from '@mohar/domain/wording/phrase';
import { openBrowserAsync } from 'expo-web-browser';
import { newId } from '../newId';
import type { PaymentWindow } from './paymentWindow';

const WIDTH = 480;
const HEIGHT = 760;
const CLOSED_POLL_MS = 200;

const THIS_TAB: PaymentWindow = {
  kind: 'tab',
  show: (pageUrl) =>
    new Promise((resolve) => {
      // Back can bring this page out of the browser's cache just as it was left.
      window.addEventListener('pageshow', resolve, { once: true });
      window.location.assign(pageUrl);
    }),
  close: () => undefined,
};

function closingOf(popup: Window): Promise<void> {
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (!popup.closed) return;
      clearInterval(timer);
      resolve();
    }, CLOSED_POLL_MS);
  });
}

/** Call it during the tap, the only time that a browser allows a new window. If it is blocked, this tab is used. */
export function reserveWindow(): PaymentWindow {
  const windowName = `payment-${newId()}`;
  const left = window.screenX + (window.outerWidth - WIDTH) / 2;
  const popup = window.open(
    '',
    windowName,
    `width=${WIDTH},height=${HEIGHT},left=${left},top=${window.screenY}`,
  );
  if (!popup) return THIS_TAB;
  popup.document.title = say('orders.opening');
  return {
    kind: 'popup',
    show: async (pageUrl) => {
      if (!popup.closed) await openBrowserAsync(pageUrl, { windowName });
      await closingOf(popup);
    },
    close: () => popup.close(),
    isClosed: () => popup.closed,
  };
}
