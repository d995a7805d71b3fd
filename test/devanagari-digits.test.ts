import { oneTimeCode } from '@mohar/domain/accounts/fields';
import { day, mobileNumber, rupees } from '@mohar/domain/contract/fields';
import { locarnoField } from '@mohar/domain/designs/locarno';
import { foreignCode } from '@mohar/domain/intake/fields';
import { ownerFields } from '@mohar/domain/intake/owner';
import { niceClassField } from '@mohar/domain/intake/trademark';
import { gstinField } from '@mohar/domain/invoices/gstin';
import { chatApi } from '@mohar/domain/chat/contract';
import { mattersApi } from '@mohar/domain/matters/contract';
import { certificateNumber, numberWarning, officeNumber } from '@mohar/domain/matters/numbers';
import { utrField } from '@mohar/domain/transfers/contract';
import { similarityField } from '@mohar/domain/watch/alerts-contract';
import { expect, test } from 'vitest';
import { readClient } from '../server/src/portfolio/read-client';
import { readDate } from '../server/src/portfolio/read-dates';
import { meaningOfStatus } from '../server/src/portfolio/read-status';
import { classesIn, numberIn } from '../server/src/tables/cells';
import { say } from './support/chat';
import { filedMatter } from './support/matters';
import { serverForFile } from './support/server-for-file';

const server = await serverForFile();
const inDevanagari = (text: string) => text.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);
const field = (schema) => (typed) => schema.validateSync(typed);
const phoneIn = (phone) => readClient({ phone, email: '', client: 'Rao Foods', contactName: '' }).phone;

test.each([
  ['123 456', field(oneTimeCode), '123456'],
  ['+91 98765-43210', field(mobileNumber()), '+919876543210'],
  ['560 038', field(ownerFields.pin), '560038'],
  ['EC1V 9HQ', field(foreignCode('', 20)), 'EC1V 9HQ'],
  ['27aaaaa0000a1z2', field(gstinField()), '27AAAAA0000A1Z2'],
  ['hdfc 1234 5678 9012', field(utrField), 'HDFC123456789012'],
  ['रु. 1,25,000.50', field(rupees('')), 125000.5],
  ['30', field(niceClassField), 30],
  ['9-1', field(locarnoField()), '09-01'],
  ['5/3/2021', field(day()), '2021-03-05'],
  ['85%', field(similarityField), 0.85],
  ['Design No. 289123', field(officeNumber('')), '289123'],
  ['TM-4711', field(officeNumber('')), 'TM-4711'],
  ['TM 5123456', field(certificateNumber()), '5123456'],
  ['रजिस्ट्रेशन नंबर 5123456', field(certificateNumber()), '5123456'],
  ['No. 51,23,456.0', (cell) => numberIn(cell, 'number'), '5123456'],
  ['99 (9, 30 - Tea)', (cell) => classesIn(cell, 'class'), ['9', '30']],
  ['05-03-21', (cell) => readDate(cell, 'filedOn', '2027-01-08'), '2021-03-05'],
  ['9876543210 9123456780', phoneIn, '+919876543210'],
  ['Registered 05/03/2021', (cell) => meaningOfStatus(cell, false), 'registered'],
])('%j reads the same in Devanagari digits', (typed, read, value) => {
  expect([read(typed), read(inDevanagari(typed))]).toEqual([value, value]);
});

test('a short year in Devanagari digits is named as the fault', () => {
  expect(() => day().validateSync('०५/०३/२१')).toThrow(
    expect.objectContaining({ errors: [{ id: 'input.day.shortYear' }] }),
  );
});

test.each(['Design No. 289123', 'डिज़ाइन नंबर २८९१२३'])('%j raises no doubt', (typed) => {
  expect(numberWarning({ right: 'design', kind: 'application' }, 'registrationNo', typed)).toBeNull();
});

test('a search in Devanagari digits finds a number stored in either script', async () => {
  const { id, owner, threadId, applicationNo } = await filedMatter(server);
  const matters = await owner.call(mattersApi.list, {
    query: { search: inDevanagari(`No. ${applicationNo}`) },
  });
  expect(matters.items.map((matter) => matter.id)).toEqual([id]);

  for (const text of ['Bill 47119', 'बिल ४७११९', 'Bill 12']) await say(owner, threadId, text);
  expect((await owner.call(chatApi.search, { query: { search: '४७११९' } })).items).toHaveLength(2);
});
