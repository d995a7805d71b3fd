import type { Side } from '@mohar/domain/access/permissions';
import { conflict, invalidFields, type Refusal } from '@mohar/domain/contract/refusal';
import { intakeOf } from '@mohar/domain/matters/intake-of';
import { isActive } from '@mohar/domain/matters/status';
import { meaningOf } from '@mohar/domain/portfolio/register-status';
import { hasYearlyFees, type Registration } from '@mohar/domain/renewals/registration';
import { phrase } from '@mohar/domain/wording/phrase';
import type { Matter } from '../matters/find-matter';

/** What keeps the owner, or the firm, from giving a matter that began elsewhere these details. `ordered` is all the work ever bought on it. */
export function whyNotCorrectable(
  before: Pick<Matter, 'orderId' | 'isTracked' | 'status' | 'entered' | 'right' | 'expiresOn' | 'paidUntil'>,
  ordered: Matter[],
  wanted: Registration,
  side: Side,
): Refusal | null {
  const hasMovedOn = !before.isTracked && before.status !== meaningOf(before.entered?.status).status;
  const isKeptByExpert = before.orderId || hasMovedOn || ordered.some(({ status }) => isActive(status));
  if (isKeptByExpert || (side === 'client' && !before.isTracked))
    return conflict('with_expert', phrase('tracking.keptByExpert', { side }));
  if (ordered.length > 0 && meaningOf(wanted.progress.status).status !== 'registered')
    return invalidFields({ status: phrase('tracking.hasRenewals') });
  if (ordered.length > 0 && wanted.right !== before.right)
    return invalidFields({ type: phrase('renewals.typeIsFixed') });

  const field = hasYearlyFees(before.right) ? 'paidUntil' : 'expiresOn';
  const renewedUntil = ordered
    .filter(({ status }) => status === 'registered')
    .flatMap((matter) => intakeOf(matter, 'renewal')?.runsTo ?? [])
    .sort()
    .at(-1);
  const [was, willBe] = [before[field] ?? '', wanted[field] ?? ''];
  return renewedUntil && willBe < was && willBe < renewedUntil
    ? invalidFields({ [field]: phrase('portfolio.renewedUntil', { day: renewedUntil }) })
    : null;
}
