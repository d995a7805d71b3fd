import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { type FontSource, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

/** Never rejects: text in the system's font is better than no screen. */
export async function loadFonts(fonts: Record<string, FontSource>): Promise<void> {
  const loading = Promise.allSettled([loadAsync(fonts)]);
  // A browser sets its text again when a font arrives.
  if (Platform.OS !== 'web') await loading;
}

/** The two weights that signing in uses. */
export function loadEntryFonts(): Promise<void> {
  return loadFonts({ Poppins_400Regular, Poppins_600SemiBold });
}

export function loadOtherFonts(): Promise<void> {
  return loadFonts({ Poppins_500Medium, Poppins_700Bold });
}
