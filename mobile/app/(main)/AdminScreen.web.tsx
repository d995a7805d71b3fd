import * as deskKit from '@/components/shell/deskKit';
import { lazyWithRetry } from '@/components/shell/lazyWithRetry';
import { Splash } from '@/components/shell/Splash';

export const AdminScreen = lazyWithRetry(
  async () => (await import('../(desk)/openDesk')).openDesk(deskKit),
  <Splash />,
);
