import type { InputOf } from '@mohar/domain/contract/endpoint';
import { conflict, invalidFields } from '@mohar/domain/contract/refusal';
import type { renewalsApi } from '@mohar/domain/renewals/contract';
import { describeEdits, registrationOf } from '@mohar/domain/renewals/particulars';
import { dateFault, hasYearlyFees } from '@mohar/domain/renewals/registration';
import { RIGHTS } from '@mohar/domain/rights/rights';
import { phrase } from '@mohar/domain/wording/phrase';
import { announceCorrection } from '../matters/announce-correction';
import { changeMatter } from '../matters/change-matter';
import type { Matter } from '../matters/find-matter';
import { inTransaction, type Work } from '../platform/work';
import { lockRegistrationFor } from './find-registrations';

export function setExpiry(
  work: Work,
  actorId: string,
  matterId: string,
  { reason, ...given }: InputOf<typeof renewalsApi.setExpiry>['body'],
): Promise<Matter> {
  return inTransaction(work, async (work) => {
    const before = await lockRegistrationFor(work, actorId, matterId);
    const { right, registeredOn } = before;
    const dates = {
      expiresOn: given.expiresOn ?? null,
      paidUntil: hasYearlyFees(right) ? (given.paidUntil ?? null) : null,
    };
    if (!dates.expiresOn && RIGHTS[right].term) throw invalidFields({ expiresOn: 'Enter the expiry date' });
    const fault = dateFault({ type: right, registeredOn, ...dates });
    if (fault) throw invalidFields(Object.fromEntries([fault]));

    const matter = await changeMatter(work, matterId, dates);
    const edits = describeEdits(registrationOf(before), registrationOf(matter));
    if (edits.length === 0) throw conflict('nothing_changed', 'Change a date first');
    await announceCorrection(work, {
      before,
      matter,
      title: phrase('matters.datesUpdated'),
      edits,
      reason,
      actorId,
    });
    return matter;
  });
}
