import { Platform } from 'react-native';
import { shownPath } from '../navigation/deviceLinks';
import { recordStore } from '../offline/records';
import { createStore } from '../store';
import { photosSince } from './deviceFiles';
import type { PickedFile } from './pickedFile';
import { photoOf } from './pickFiles';

// Android's camera is another app, and a phone short of memory ends this one meanwhile. The picker's own
// getPendingResultAsync does not outlive that, but the photos' files do.

const KEY = 'camera-visit';
const visits = recordStore<{ startedAt: number; path: string }>('cache');

/** Taken before the app was ended, and not yet added anywhere. */
export const recoveredPhotos = createStore<PickedFile[]>([]);

export async function visitCamera<Result>(photograph: () => Promise<Result>): Promise<Result> {
  if (Platform.OS !== 'android') return photograph();
  await visits.put(KEY, { startedAt: Date.now(), path: shownPath() });
  return photograph().finally(() => visits.remove(KEY));
}

/** Recovers the photos of a visit that never ended, and gives the path of the screen that they were taken for. */
export async function recoverPhotos(): Promise<string | null> {
  const visit = Platform.OS === 'android' && (await visits.get(KEY));
  if (!visit) return null;
  await visits.remove(KEY);
  recoveredPhotos.set(await Promise.all(photosSince(visit.startedAt).map((uri) => photoOf({ uri }))));
  return recoveredPhotos.get().length > 0 ? visit.path : null;
}
