import { SEAL } from '@mohar/domain/brand/seal';

export interface TextStyle {
  size: number;
  bold: boolean;
  color: string;
}

export const TEXT = {
  title: { size: 18, bold: true, color: SEAL.face },
  brand: { size: 14, bold: true, color: SEAL.face },
  heading: { size: 11.5, bold: true, color: SEAL.face },
  strong: { size: 10, bold: true, color: '#111827' },
  body: { size: 10, bold: false, color: '#111827' },
  label: { size: 8.5, bold: true, color: '#4B5563' },
  note: { size: 8.5, bold: false, color: '#4B5563' },
} satisfies Record<string, TextStyle>;

export const HAIRLINE = '#D9DDE6';
export const MARGIN = 52;
/** Indian scripts stack marks above and below the line. */
export const LINE_SPACING = 1.55;
