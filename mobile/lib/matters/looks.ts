import type { Stage } from '@mohar/domain/matters/stage';
import type { Track } from '@mohar/domain/matters/wording';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/colors';
import { SERVICE_LOOKS } from '@/lib/serviceLooks';

export const TRACK_LOOKS: Record<Track, { icon: IconName; tone: Tone }> = {
  ...SERVICE_LOOKS,
  opposition: { icon: 'hand-left-outline', tone: 'red' },
  takedown: { icon: 'cloud-offline-outline', tone: 'pink' },
  legal_notice: { icon: 'mail-outline', tone: 'violet' },
  maintenance: { icon: 'create-outline', tone: 'teal' },
};

export const STAGE_LOOKS: Record<Stage, { icon: IconName; tone: Tone }> = {
  draft: { icon: 'create-outline', tone: 'grey' },
  submitted: { icon: 'checkmark-circle-outline', tone: 'blue' },
  in_review: { icon: 'reader-outline', tone: 'violet' },
  info_needed: { icon: 'pause-circle-outline', tone: 'amber' },
  filed: { icon: 'paper-plane-outline', tone: 'teal' },
  objected: { icon: 'alert-circle-outline', tone: 'orange' },
  replied: { icon: 'return-up-forward-outline', tone: 'blue' },
  hearing: { icon: 'people-outline', tone: 'pink' },
  heard: { icon: 'hourglass-outline', tone: 'violet' },
  accepted: { icon: 'thumbs-up-outline', tone: 'teal' },
  advertised: { icon: 'newspaper-outline', tone: 'blue' },
  opposed: { icon: 'hand-left-outline', tone: 'red' },
  cleared: { icon: 'shield-checkmark-outline', tone: 'teal' },
  registered: { icon: 'ribbon-outline', tone: 'green' },
  refused: { icon: 'close-circle-outline', tone: 'red' },
  contested: { icon: 'scale-outline', tone: 'violet' },
  abandoned: { icon: 'archive-outline', tone: 'grey' },
};
