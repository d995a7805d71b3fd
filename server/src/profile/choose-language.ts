import type { InputOf } from '@mohar/domain/contract/endpoint';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import type { profileApi } from '@mohar/domain/profile/contract';
import { changeProfile, findUserBy, describeUser, lockUser, type Profile } from '../accounts/users';
import { broadcast } from '../platform/realtime';
import { inTransaction, type Work } from '../platform/work';

/** The choice made last stands, however late a device that was offline sends its own. */
export function chooseLanguage(
  work: Work,
  userId: string,
  { language, minutesAgo }: InputOf<typeof profileApi.chooseLanguage>['body'],
): Promise<Profile> {
  return inTransaction(work, async (work) => {
    await lockUser(work, userId);
    const lastChosenAt = (await findUserBy(work, 'id', userId))?.languageChosenAt;
    const languageChosenAt = new Date(work.now.getTime() - (minutesAgo ?? 0) * MINUTE_MS);
    if (minutesAgo && lastChosenAt && languageChosenAt < lastChosenAt) return describeUser(work, userId);
    // A socket keeps the language that it was admitted with.
    await broadcast(work, [{ reconnect: userId }]);
    return changeProfile(work, userId, { language, languageChosenAt });
  });
}
