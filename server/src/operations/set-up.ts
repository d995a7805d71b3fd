import { SERVICE_TYPES } from '@mohar/domain/catalogue/kinds';
import { conflict } from '@mohar/domain/contract/refusal';
import { formatMobileNumber } from '@mohar/domain/india/phone';
import type { SetUp } from '@mohar/domain/operations/desk-contract';
import { sql } from 'kysely';
import { describeUser } from '../accounts/users';
import { anyoneOffers } from '../experts/find-experts';
import { logChange } from '../platform/admin-log';
import type { Sendable } from '../platform/sendable';
import type { Settings } from '../platform/settings';
import type { Work } from '../platform/work';
import type { Ports } from '../ports';
import { registerCoverage } from '../register/register-coverage';

type Channel = keyof SetUp['testedAt'];

async function findLastTest({ db }: Work, channel: Channel): Promise<Date | null> {
  const { at } = await db
    .selectFrom('adminActions')
    .select(({ fn }) => fn.max('at').as('at'))
    .where(sql`after ->> 'tested'`, '=', channel)
    .executeTakeFirstOrThrow();
  return at;
}

export async function readSetUp(work: Work, ports: Ports, settings: Settings): Promise<Sendable<SetUp>> {
  const isOffered = await Promise.all(SERVICE_TYPES.map((service) => anyoneOffers(work, service)));
  const onSale = await work.db
    .selectFrom('packages')
    .select('serviceType')
    .distinct()
    .where('active', '=', true)
    .where('clientId', 'is', null)
    .execute();
  return {
    servicesWithoutExpert: SERVICE_TYPES.filter((_service, at) => !isOffered[at]),
    servicesWithoutPackage: SERVICE_TYPES.filter((service) =>
      onSale.every(({ serviceType }) => serviceType !== service),
    ),
    takesTransfers: settings.bank !== null,
    hasGateway: ports.payments !== undefined,
    hasPush: ports.push !== undefined,
    hasRelay: settings.relay !== null,
    hasPhone: settings.grievance.phone !== null,
    journalIssues: (await registerCoverage(work.db)).journalIssues,
    smsFaults: ports.sms.setupFaults ?? [],
    testedAt: { sms: await findLastTest(work, 'sms'), mail: await findLastTest(work, 'mail') },
  };
}

/** Skips the queue, so that the admin sees the gateway's own answer. */
export async function sendTest(
  work: Work,
  { sms, mail }: Ports,
  adminId: string,
  channel: Channel,
): Promise<{ sentTo: string }> {
  const { phone, email } = await describeUser(work, adminId);
  const to = channel === 'sms' ? phone : email;
  if (!to) throw conflict('no_email', 'Your account has no e-mail address.');
  const sending =
    channel === 'sms'
      ? // Carriers deliver only registered templates.
        sms.send({ to, language: 'en', template: 'attention', values: ['This test', 'checklist'] })
      : mail.send({ to, subject: 'A test from Mohar', text: 'Mohar can send e-mail from your server.' });
  await sending.catch((error: Error) => {
    throw conflict('not_sent', `The test did not go. ${error.message}`);
  });
  await logChange(work, null, { tested: channel });
  return { sentTo: channel === 'sms' ? formatMobileNumber(to) : to };
}
