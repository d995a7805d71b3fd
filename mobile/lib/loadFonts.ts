import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { loadAsync } from 'expo-font';

// Neither rejects: text in the system's font is better than no screen.

/** The two weights that signing in uses. */
export async function loadEntryFonts(): Promise<void> {
  await Promise.allSettled([loadAsync({ Poppins_400Regular, Poppins_600SemiBold })]);
}

export async function loadOtherFonts(): Promise<void> {
  await Promise.allSettled([loadAsync({ Poppins_500Medium, Poppins_700Bold })]);
}
