import { deviceType, DeviceType } from 'expo-device';
import { unlockAsync } from 'expo-screen-orientation';

/** Android's config has one orientation for phones and tablets alike. */
export async function letTabletTurn(): Promise<void> {
  if (deviceType === DeviceType.TABLET) await unlockAsync();
}
