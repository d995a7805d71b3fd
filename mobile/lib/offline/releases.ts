/** A phone gets each release from its store. */
export async function keepLatestRelease(): Promise<void> {}

export { restartApp as restartFromServer } from '../unfinishedWork';
