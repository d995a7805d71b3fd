export type Gradient = readonly [string, string];

const light = {
  page: '#F7F8FC',
  card: '#FFFFFF',
  sunken: '#F3F4F6',
  divider: '#E5E7EB',
  text: '#111827',
  body: '#374151',
  muted: '#636A78',
  link: '#1E2B6B',
  primary: '#1E2B6B',
  onPrimary: '#FFFFFF',
  accent: '#BF5105',
  accentFill: '#BF5105',
  /** Too light to carry text, except on navy. */
  accentBright: '#F97316',
  danger: '#C81E1E',
  dangerFill: '#DC2626',
  success: '#157A3A',
  header: '#151D4F',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C5CBE8',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  field: '#F0F3FB',
  fieldOutline: '#7D94C6',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: '#111827',
  card: '#1F2937',
  sunken: '#293445',
  divider: '#374151',
  text: '#F9FAFB',
  body: '#D1D5DB',
  muted: '#A8B0BD',
  link: '#B4C2FF',
  primary: '#4156BE',
  accent: '#FB923C',
  danger: '#FCA5A5',
  success: '#4ADE80',
  field: '#172033',
  fieldOutline: '#6B7FAE',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A tone's ink reads at 4.5:1 on its tint and on a card. */
const lightTones = {
  navy: { tint: '#E9ECF8', ink: '#1E2B6B' },
  orange: { tint: '#FFF3E6', ink: '#B54C05' },
  blue: { tint: '#EAF3FF', ink: '#0F5FE3' },
  violet: { tint: '#F0EEFF', ink: '#564CF2' },
  green: { tint: '#E8FAEE', ink: '#157A3A' },
  amber: { tint: '#FFF8DE', ink: '#946006' },
  red: { tint: '#FEF0F0', ink: '#D11212' },
  teal: { tint: '#E4F8F5', ink: '#0F766E' },
  pink: { tint: '#FDEEF6', ink: '#BE185D' },
  grey: { tint: '#F3F4F6', ink: '#4B5563' },
};

export type Tones = typeof lightTones;
export type Tone = keyof Tones;

const darkTones: Tones = {
  navy: { tint: '#28335E', ink: '#B4C2FF' },
  orange: { tint: '#422C1F', ink: '#FDBA74' },
  blue: { tint: '#1E3355', ink: '#93C5FD' },
  violet: { tint: '#312E5C', ink: '#C4B5FD' },
  green: { tint: '#193D30', ink: '#86EFAC' },
  amber: { tint: '#40351C', ink: '#FCD34D' },
  red: { tint: '#47252C', ink: '#FCA5A5' },
  teal: { tint: '#173D41', ink: '#5EEAD4' },
  pink: { tint: '#46243D', ink: '#F9A8D4' },
  grey: { tint: '#303B4C', ink: '#D1D5DB' },
};

export interface Theme {
  dark: boolean;
  colors: Colors;
  tones: Tones;
  gradients: Record<'accent' | 'banner' | 'entry' | 'entryWide', Gradient>;
}

const sharedGradients = {
  accent: ['#BF5105', '#8A2F0C'],
  banner: ['#0F1F4B', '#1A2F6A'],
  entryWide: ['#14305C', '#241468'],
} as const;

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: {
    dark: false,
    colors: light,
    tones: lightTones,
    gradients: { ...sharedGradients, entry: ['#B9D6FF', light.card] },
  },
  dark: {
    dark: true,
    colors: dark,
    tones: darkTones,
    gradients: { ...sharedGradients, entry: ['#1A2F6A', dark.page] },
  },
};

/** Laid over whatever a pointer rests on. It shows on white, navy and dark cards alike. */
export const HOVER_WASH = 'rgba(125, 148, 198, 0.1)';

export const shadows = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  dialog: '0 8px 24px rgba(0, 0, 0, 0.2)',
};
