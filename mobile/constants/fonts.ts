export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
  bold: 'Poppins_700Bold',
} as const;

export const typeScale = {
  figure: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 34 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 32 },
  heading: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 25 },
  subheading: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  strong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const;

/**
 * What changes for Devanagari. Its marks need lines 1.6 tall, or phones clip them. It has no capitals to make
 * an overline larger, and spacing would break the line that joins its letters.
 */
export const indicScale = {
  figure: { lineHeight: 38 },
  title: { lineHeight: 35 },
  heading: { lineHeight: 27 },
  subheading: { lineHeight: 24 },
  strong: { lineHeight: 22 },
  body: { lineHeight: 22 },
  small: { lineHeight: 21 },
  label: { lineHeight: 21 },
  caption: { lineHeight: 19 },
  overline: { fontSize: 13, lineHeight: 21, letterSpacing: 0, textTransform: 'none' },
} as const;
