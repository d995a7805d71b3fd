import { type FileKind, kindOfMime } from '@mohar/domain/files/file-kinds';
import type { ReactNode } from 'react';
import { type IconName, SideIcon } from '@/components/common';
import type { Tone } from '@/constants/colors';

const LOOKS: Record<FileKind | 'unknown', { icon: IconName; tone: Tone }> = {
  pdf: { icon: 'document-text', tone: 'red' },
  jpg: { icon: 'image', tone: 'teal' },
  png: { icon: 'image', tone: 'teal' },
  mp3: { icon: 'musical-notes', tone: 'violet' },
  docx: { icon: 'reader', tone: 'blue' },
  zip: { icon: 'archive', tone: 'amber' },
  unknown: { icon: 'document', tone: 'grey' },
};

export function FileIcon({ mime, size = 44 }: { mime: string; size?: number }): ReactNode {
  return <SideIcon {...LOOKS[kindOfMime(mime) ?? 'unknown']} size={size} />;
}
