import { APP_CHECKOUT_LINK } from '@mohar/domain/orders/return-link';
import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { THEMES } from '@/constants/colors';
import type { PaymentWindow } from './paymentWindow';

export function reserveWindow(): PaymentWindow {
  return {
    kind: 'app',
    // An auth session closes itself at the return link. Unless it is ephemeral, iOS first asks about "signing in".
    show: (pageUrl) =>
      openAuthSessionAsync(pageUrl, APP_CHECKOUT_LINK, {
        preferEphemeralSession: true,
        toolbarColor: THEMES.light.colors.header,
      }),
    close: () => {
      // Android has no way to close its browser tab, and throws when asked.
      if (Platform.OS === 'ios') dismissAuthSession();
    },
  };
}
