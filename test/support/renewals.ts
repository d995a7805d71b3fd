import { randomInt } from 'node:crypto';
import { addDays, addYears, dayInIndia } from '@mohar/domain/india/dates';
import { feeTierOf } from '@mohar/domain/intake/needed-package';
import type { ApplicantType } from '@mohar/domain/intake/owner';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import { nextToOrder } from '@mohar/domain/renewals/standing';
import type { Person } from './client';
import { buy } from './orders';
import type { TestServer } from './server';

/** A trademark obtained elsewhere. `details` are changes to what the owner enters. */
export async function outsideRegistration(
  server: TestServer,
  options: { owner?: Person; expiresInDays?: number; details?: object } = {},
) {
  const owner = options.owner ?? (await server.applicant());
  const today = dayInIndia(server.clock.now());
  const body = {
    type: 'trademark',
    title: 'Nilgiri Mist',
    registrationNo: String(randomInt(1e6, 5e6)),
    niceClass: 30,
    registeredOn: addYears(today, -8),
    expiresOn: addDays(today, options.expiresInDays ?? 200),
    ...options.details,
  };
  const { id } = await owner.call(renewalsApi.add, { body });
  const params = { matterId: id };
  return { id, params, owner, body, read: (viewer = owner) => viewer.call(overviewApi.matter, { params }) };
}

/** Pays for the registration's next unpaid term, and gives the order. */
export async function buyRenewal(
  server: TestServer,
  { id, owner }: { id: string; owner: Person },
  applicantType: ApplicantType = 'individual',
) {
  const matter = await owner.call(overviewApi.matter, { params: { matterId: id } });
  const standing = nextToOrder(matter, matter.renewals.underWay, matter.today);
  if (!standing?.variant) throw new Error(`It cannot be renewed on ${matter.today}`);
  return buy(
    server,
    owner,
    { grants: 'renewal', variant: standing.variant, feeTier: feeTierOf(applicantType) },
    { registrationId: id, runsFrom: standing.runsFrom, applicantType },
  );
}

/** Gives a renewal or change of record to the expert, who files and completes it. */
export async function completeWork(server: TestServer, expert: Person, matterId: string) {
  const params = { matterId };
  await (await server.admin()).call(mattersApi.assign, { params, body: { expertId: expert.id } });
  await expert.call(mattersApi.move, { params, body: { to: 'filed', applicationNo: 'R-1001' } });
  await expert.call(mattersApi.move, { params, body: { to: 'registered' } });
}
