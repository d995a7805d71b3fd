import { REGISTER_STATUS_NAMES, type RegisterStatus } from '@mohar/domain/portfolio/register-status';
import { messageFor } from '@mohar/domain/wording/current-language';
import { say } from '@mohar/domain/wording/phrase';
import type { Option } from '../controls';

const OF_ANY_RIGHT: RegisterStatus[] = [
  'registered',
  'pending',
  'objected',
  'reply_filed',
  'show_cause_hearing',
  'refused',
  'abandoned',
  'withdrawn',
];

export function statusOptions(right: string = 'trademark'): Option<RegisterStatus>[] {
  return (right === 'trademark' ? REGISTER_STATUS_NAMES : OF_ANY_RIGHT).map((status) => ({
    value: status,
    label: say(`tracking.status.${status}`),
    hint: status === 'registered' ? undefined : say('tracking.meaning', { status }),
  }));
}

/** A status copied from an office's paper, translated when it is one of the register's own. */
export function nameCopiedStatus(copied: string): string {
  const known = REGISTER_STATUS_NAMES.find(
    (status) => messageFor(`tracking.status.${status}`, 'en').toLowerCase() === copied.toLowerCase(),
  );
  return known ? say(`tracking.status.${known}`) : copied;
}
