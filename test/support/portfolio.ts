import { randomInt } from 'node:crypto';
import { accountsApi } from '@mohar/domain/accounts/contract';
import { addDays, addMonths, addYears, type Day, dayInIndia, formatDay } from '@mohar/domain/india/dates';
import { overviewApi } from '@mohar/domain/overview/contract';
import { renewalsApi } from '@mohar/domain/renewals/contract';
import type { Person } from './client';
import type { TestServer } from './server';

/** A trademark application that its owner tracks. Unless `details` say otherwise, it was objected to ten days ago. */
export async function trackedApplication(
  server: TestServer,
  options: { owner?: Person; details?: object } = {},
) {
  const owner = options.owner ?? (await server.applicant());
  const body = {
    type: 'trademark',
    title: 'Kesar Kulfi',
    registrationNo: String(randomInt(6e6, 7e6)),
    niceClass: 30,
    status: 'objected',
    noticeOn: addDays(dayInIndia(server.clock.now()), -10),
    ...options.details,
  };
  const { id } = await owner.call(renewalsApi.add, { body });
  const params = { matterId: id };
  return {
    id,
    params,
    owner,
    body,
    read: (viewer = owner) => viewer.call(overviewApi.matter, { params }),
    update: (changes: object) => owner.call(renewalsApi.correct, { params, body: { ...body, ...changes } }),
  };
}

/** Proves a new number and makes its account. */
export async function signUpAs(server: TestServer, phone: string, name: string): Promise<Person> {
  const { stranger } = server;
  await stranger.call(accountsApi.sendPhoneCode, { body: { phone } });
  await server.settle();
  const { ticket } = await stranger.call(accountsApi.verifyPhoneCode, {
    body: { phone, code: server.inbox.codeFor(phone) },
  });
  const { user } = await stranger.call(accountsApi.createAccount, {
    body: { ticket, name, state: 'Kerala', acceptsTerms: true },
  });
  return server.signIn(user.id);
}

const FAMILIES =
  'Rao Shah Gill Bose Nair Jain Sethi Khan Reddy Patil Das Menon Joshi Kaul Verma Lobo Dutta Naidu Bedi Desai'.split(
    ' ',
  );
const TRADES =
  'Foods Textiles Pharma Motors Spices Exports Steel Tea Plastics Cables Paints Dairy Labs Tiles Looms'.split(
    ' ',
  );
const PENDING = [
  'Objected',
  'Formalities Chk Pass',
  'Marked for Exam',
  'Accepted & Advertised',
  'Opposed',
  'Ready for Show Cause Hearing',
  'Objected - reply filed',
];

export function sheetClient(index: number) {
  const round = Math.floor(index / (FAMILIES.length * TRADES.length));
  const trade = TRADES[Math.floor(index / FAMILIES.length) % TRADES.length];
  return {
    name: `${FAMILIES[index % FAMILIES.length]} ${trade}${round ? ` ${round + 1}` : ''} Pvt Ltd`,
    phone: `+91${6_100_000_000 + index}`,
  };
}

/**
 * A practice's own sheet: six marks for each client, seven in eighteen of them pending. Of all their deadlines, only
 * the reply on the first row is due within a week.
 */
export function firmSheet(rows: number, attorneys: string[], today: Day): string[][] {
  const written = (day: Day | false): string => (day ? formatDay(day, 'DD/MM/YYYY') : '');
  const body = Array.from({ length: rows }, (_, at) => {
    const clientAt = Math.floor(at / 6);
    const { name, phone } = sheetClient(clientAt);
    const status = PENDING[(at * 7) % 18] ?? 'Registered';
    const filedOn = addDays(addYears(today, status === 'Registered' ? -2 : -1), -(at % 700));
    const noticeOn = at === 0 ? addMonths(addDays(today, 2), -1) : addDays(today, -(at % 15));
    return [
      `TM/${at + 1}`,
      name,
      phone.slice(3),
      attorneys[clientAt % attorneys.length],
      `${name.split(' ')[0]} Mark ${at + 1}`,
      String(5_000_000 + at),
      String((at % 45) + 1),
      status,
      written(filedOn),
      written(status === 'Registered' && addYears(filedOn, 10)),
      written(/^(Objected|Opposed|Accepted & Advertised)$/.test(status) && noticeOn),
      written(status.endsWith('Hearing') && addDays(today, 20 + (at % 40))),
    ];
  });
  return [
    [
      'Our Ref',
      'Client Name',
      'Mobile No.',
      'Handled By',
      'Trademark',
      'Application No.',
      'Class',
      'Current Status',
      'Date of Filing',
      'Valid Upto',
      'Notice Date',
      'Next Hearing',
    ],
    ...body,
  ];
}
