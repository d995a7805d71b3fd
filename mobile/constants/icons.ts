import type Ionicons from '@expo/vector-icons/Ionicons';

/** The signs of this trade, which Ionicons lacks. */
export const SIGNS = {
  trademark: { letters: 'TM', scale: 0.6, ringed: false },
  registered: { letters: 'R', scale: 0.55, ringed: true },
  copyright: { letters: 'C', scale: 0.55, ringed: true },
  rupee: { letters: '₹', scale: 0.9, ringed: false },
};

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof SIGNS;
