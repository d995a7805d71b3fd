import { Platform } from 'react-native';

/** True at a desk, where focusing a field brings up no keyboard to cover the screen. */
export const HAS_KEYBOARD = Platform.OS === 'web' && !matchMedia('(pointer: coarse)').matches;
