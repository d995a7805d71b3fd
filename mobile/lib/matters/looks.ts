import type { MatterStatus } from '@mohar/domain/matters/status';
import type { Track } from '@mohar/domain/matters/wording';
import type { IconName } from '@/components/common';
import type { Tone } from '@/constants/colors';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

export const TRACK_LOOKS: Record<Track, { icon: IconName; tone: Tone }> = {
  ...SERVICE_LOOKS,
  opposition: { icon: 'hand-left-outline', tone: 'red' },
  maintenance: { icon: 'create-outline', tone: 'teal' },
};

export const STATUS_TONES: Record<MatterStatus, Tone> = {
  draft: 'grey',
  submitted: 'blue',
  in_review: 'violet',
  info_needed: 'amber',
  filed: 'teal',
  objected: 'orange',
  hearing: 'pink',
  registered: 'green',
  refused: 'red',
  abandoned: 'grey',
};
