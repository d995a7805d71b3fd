import type { ConsultationStatus } from '@mohar/domain/consultations/status';
import { say } from '@mohar/domain/wording/phrase';
import type { ReactNode } from 'react';
import { StatusChip } from '@/components/common';
import type { Tone } from '@/constants/colors';

const TONES: Record<ConsultationStatus, Tone> = {
  booked: 'blue',
  live: 'orange',
  done: 'green',
  cancelled: 'grey',
  missed: 'red',
};

export function CallStatusChip({ status }: { status: ConsultationStatus }): ReactNode {
  return <StatusChip label={say(`calls.status.${status}`)} tone={TONES[status]} />;
}
