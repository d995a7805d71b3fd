import { may } from '@mohar/domain/access/permissions';
import type { User } from '@mohar/domain/accounts/fields';
import { MINUTE_MS } from '@mohar/domain/india/dates';
import { profileApi } from '@mohar/domain/profile/contract';
import { loadLanguage, switchLanguage } from '@mohar/domain/wording/current-language';
import { type Language, preferredLanguage } from '@mohar/domain/wording/languages';
import { Platform } from 'react-native';
import { call } from '../api/client';
import { online } from '../api/connectivity';
import { OfflineError } from '../api/errors';
import { readSecret, writeSecret } from '../api/secrets';
import { accessKey, currentSession, updateSessionUser } from '../api/session';
import { openScreens } from '../navigation/position';
import { createStore } from '../store';
import { carriedOver, carryOver, isFormOpen } from './carryOver';
import { deviceLanguageTags } from './deviceTags';

const KEY = 'mohar.language';

/** What this device last showed. */
interface Choice {
  language: Language;
  /** Until the server has it. One made while signed out is for whoever signs in. */
  unsent?: { at: number; by: string | undefined };
}

export const shownLanguage = createStore<Language>('en');
let choice: Choice | null = null;
let isSending = false;

async function show(language: Language): Promise<void> {
  if (language === shownLanguage.get()) return;
  await loadLanguage(language).catch(() => Promise.reject(new OfflineError()));
  carryOver();
  switchLanguage(language);
  if (Platform.OS === 'web') document.documentElement.lang = language;
  shownLanguage.set(language);
}

function remember(made: Choice): Promise<void> {
  choice = made;
  return writeSecret(KEY, JSON.stringify(made));
}

function choiceOf(user: User | undefined = currentSession.get()?.user): Choice {
  const language = preferredLanguage(deviceLanguageTags());
  if (!user) return choice ?? { language };
  if (!may(user, 'chooseLanguage')) return { language: 'en' };
  if (choice?.unsent && (choice.unsent.by ?? user.id) === user.id) return choice;
  if (user.language || language === 'en') return { language: user.language ?? language };
  // The device's own language counts as older than anything that the person chose.
  return { language, unsent: { at: 0, by: user.id } };
}

async function tellServer(): Promise<void> {
  const sent = choice;
  const { language, unsent } = choiceOf();
  if (!currentSession.get() || !unsent || isSending) return;
  const minutesAgo = Math.max(0, Math.floor((Date.now() - unsent.at) / MINUTE_MS));
  isSending = true;
  const user = await call(profileApi.chooseLanguage, { body: { language, minutesAgo } }).finally(
    () => (isSending = false),
  );
  if (choice !== sent && choice?.unsent) return tellServer();
  await Promise.all([remember({ language: shownLanguage.get() }), updateSessionUser(user)]);
}

async function followAccount(): Promise<void> {
  const screens = openScreens.get();
  // A change from another device waits until it can interrupt nothing.
  if (screens[0] === 'SignIn' || (screens.length === 1 && !isFormOpen())) await show(choiceOf().language);
  const [user, language] = [currentSession.get()?.user, shownLanguage.get()];
  if (!user || !may(user, 'chooseLanguage') || choiceOf().unsent) return;
  const isOutdated = choice ? choice.unsent || choice.language !== language : user.language;
  if (isOutdated) await remember({ language });
}

/** Call once the session is restored. The app opens in the language of the replies that it kept. */
export async function restoreLanguage(): Promise<void> {
  choice = JSON.parse((await readSecret(KEY)) ?? 'null');
  const user = currentSession.get()?.user;
  await show((choice && user && may(user, 'chooseLanguage') ? choice : choiceOf()).language);
}

export async function chooseLanguage(language: Language): Promise<void> {
  const earlier = choice;
  choice = { language, unsent: { at: Date.now(), by: currentSession.get()?.user.id } };
  try {
    await show(language);
  } catch (error) {
    choice = earlier;
    throw error;
  }
  await remember(choice);
  void Promise.allSettled([tellServer()]);
}

/** Keeps the device and the account in one language. What fails is tried again at the next of these events. */
export function keepLanguageInStep(): () => void {
  let access = accessKey();
  function align(): void {
    if (access !== accessKey()) carriedOver.clear();
    access = accessKey();
    void Promise.allSettled([followAccount(), online.get() && tellServer()]);
  }
  align();
  const stops = [currentSession, online, openScreens].map((store) => store.subscribe(align));
  return () => stops.forEach((stop) => stop());
}
