import type { ServiceType } from '@mohar/domain/catalogue/kinds';
import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/colors';

export const SERVICE_LOOKS: Record<ServiceType, { icon: IconName; tone: Tone }> = {
  trademark: { icon: 'trademark', tone: 'orange' },
  copyright: { icon: 'copyright', tone: 'violet' },
  patent: { icon: 'bulb-outline', tone: 'blue' },
  design: { icon: 'cube-outline', tone: 'violet' },
  watch: { icon: 'eye-outline', tone: 'amber' },
  renewal: { icon: 'refresh', tone: 'green' },
  consult: { icon: 'videocam-outline', tone: 'pink' },
};
