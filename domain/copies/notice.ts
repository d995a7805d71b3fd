import type { InferType } from 'yup';
import { id, shape, yesOrNo } from '../contract/fields';
import { describeAddress, ownerFields } from '../intake/owner';
import type { NoticeKind } from '../matters/status';
import type { Right } from '../rights/names';
import { lines } from '../wording/compose';
import { phrase, type Phrase, type Words } from '../wording/phrase';
import type { Sighting } from './contract';

export const noticeRequest = shape({
  reportId: id(),
  ...ownerFields,
  isDeclared: yesOrNo(phrase('copies.declaration.missing')).isTrue(phrase('copies.declaration.missing')),
});

/** What a notice's matter stores: the report as it stood when ordered, and in whose name the notice goes. */
export interface NoticeIntake extends InferType<typeof noticeRequest>, Sighting {
  right: Right;
  subject: string;
  matterId: string | null;
}

interface Particular {
  label: Phrase;
  value: Words;
  wide?: boolean;
}

export function sightingParticulars(copy: Sighting & { subject: string }): Particular[] {
  return [
    { label: phrase('copies.copied'), value: copy.subject },
    { label: phrase('copies.seenOn'), value: phrase('common.day', { day: copy.seenOn }) },
    { label: phrase('copies.seller'), value: copy.seller, wide: true },
    { label: phrase('copies.sellerAddress'), value: copy.sellerAddress ?? '', wide: true },
    { label: phrase('copies.link'), value: copy.link ?? '', wide: true },
    { label: phrase('copies.account'), value: copy.account, wide: true },
  ].filter(({ value }) => value);
}

export function noticeParticulars(intake: NoticeIntake): Particular[] {
  return [
    ...sightingParticulars(intake),
    { label: phrase('copies.sender'), value: lines(intake.ownerName, describeAddress(intake)), wide: true },
  ];
}

/** What the owner must know before paying. */
export function noticeWarning(
  kind: NoticeKind,
  { right, sellerAddress }: Pick<NoticeIntake, 'right' | 'sellerAddress'>,
): Phrase | undefined {
  if (kind === 'takedown') return right === 'copyright' ? phrase('copies.warning.undertaking') : undefined;
  return sellerAddress ? undefined : phrase('copies.warning.noAddress');
}
