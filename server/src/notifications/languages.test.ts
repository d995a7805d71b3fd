import { accountsApi } from '@mohar/domain/accounts/contract';
import { pathOf } from '@mohar/domain/contract/endpoint';
import { notificationEvents, notificationsApi } from '@mohar/domain/notifications/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { phrase } from '@mohar/domain/wording/phrase';
import { startSmsGateway } from '@mohar/test/support/gateways';
import { newEmail, newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { afterAll, expect, test } from 'vitest';
import { connectSms } from '../../environment/providers';
import { smsText } from '../ports/sms';
import { notify } from './notify';

const server = await serverForFile();
const gateway = await startSmsGateway();
afterAll(() => gateway.close());

const call = { template: 'call', values: ['Meera Rao', '1130am'] };
const reminder = {
  topic: 'calls',
  title: phrase('calls.reminder.title', { name: 'Meera Rao', at: '2027-03-04T06:00:00Z' }),
  body: phrase('calls.waiting.body'),
  link: '/calls',
  mail: true,
  sms: call,
};
const lastTo = (address) => server.inbox.messages.findLast(({ to }) => to === address);

test.each([
  {
    language: 'hi',
    title: 'Meera Rao के साथ आपकी कॉल सुबह 11:30 बजे शुरू होगी',
    body: 'जुड़ने के लिए इसे खोलें।',
    sms: 'मोहर: 1130am पर MeeraRao से आपकी कॉल है। ऐप से जुड़ें।',
  },
  {
    language: 'en',
    title: 'Your call with Meera Rao starts at 11:30 am',
    body: 'Open it to join them.',
    sms: 'Your Mohar call with MeeraRao starts at 1130am. Join it from the app.',
  },
])('a notice comes in $language by socket, mail, SMS and push', async ({ language, title, body, sms }) => {
  const person = await server.applicant({ email: newEmail() });
  await person.call(profileApi.chooseLanguage, { body: { language } });
  const socket = await person.socket();
  const remind = () =>
    notify(server.beginWork(), { userId: person.id, ...reminder }).then(() => server.settle());

  await remind();
  expect((await socket.next(notificationEvents.created)).notification).toMatchObject({ title, body });
  expect(lastTo(person.user.email)).toMatchObject({ subject: title, text: expect.stringContaining(body) });
  expect(lastTo(person.user.phone).text).toBe(sms);

  await person.call(notificationsApi.registerDevice, { body: { platform: 'android', token: person.id } });
  await remind();
  expect(lastTo(person.id)).toMatchObject({ subject: title, text: body });
});

test('a sign-in code follows the language of the request', async () => {
  const phone = newPhone();
  await fetch(server.url + pathOf(accountsApi.sendPhoneCode), {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'accept-language': 'hi-IN' },
    body: JSON.stringify({ phone }),
  });
  expect(lastTo(phone).text).toContain(`${server.inbox.codeFor(phone)} आपका मोहर कोड है।`);
});

test('the gateway gets a Hindi template where one is registered, and otherwise the English', async () => {
  const sms = connectSms({
    SMS_URL: gateway.url,
    SMS_BODY:
      '{"to":"{to}","id":"{templateId}","values":["{value1}","{value2}","{value3}"],"text":"{text}","dcs":{encoding}}',
    SMS_ENCODING_UNICODE: '8',
    SMS_TEMPLATE_CODE: '101',
    SMS_TEMPLATE_REMINDER: '102',
    SMS_TEMPLATE_CALL: '103',
    SMS_TEMPLATE_MOVED: '104',
    SMS_TEMPLATE_REMINDER_HI: '202',
    SMS_TEMPLATE_CALL_HI: '',
  });
  async function sent(content, language) {
    await sms.send({ to: '+919876543210', language, ...content });
    return JSON.parse(gateway.requests.at(-1).body);
  }
  const renewal = { template: 'reminder', values: ['Renewal', 'कमल', '1 Mar 2027'] };

  expect(await sent(renewal, 'hi')).toMatchObject({
    id: '202',
    values: ['Kamal', '1Mar2027', ''],
    text: 'मोहर: Kamal के एक काम की आख़िरी तारीख़ 1Mar2027 है। ऐप खोलकर समय पर पूरा करें।',
    dcs: 8,
  });
  expect(await sent(renewal, null)).toMatchObject({ id: '102', values: ['Renewal', 'Kamal', '1Mar2027'] });
  expect(await sent(call, 'hi')).toMatchObject({
    id: '103',
    values: ['MeeraRao', '1130am', ''],
    text: 'Your Mohar call with MeeraRao starts at 1130am. Join it from the app.',
    dcs: 0,
  });
});

const LONGEST = 'A'.repeat(40);

test.each([
  ['code', 1, ['123456']],
  ['reminder', 2, [LONGEST, LONGEST, '30 Sep 2027']],
  ['deadlines', 2, ['1000', LONGEST, '30 Sep 2027']],
  ['missed', 2, [LONGEST, LONGEST, '30 Sep 2027']],
  ['request', 2, [LONGEST]],
  ['objection', 2, [LONGEST]],
  ['attention', 2, [LONGEST, LONGEST]],
  ['call', 2, [LONGEST, '1130am']],
  ['portfolio', 2, [LONGEST]],
  ['moved', 2, ['3210']],
])('the Hindi %s SMS takes at most %i parts', (template, parts, values) => {
  expect(smsText({ template, values }, 'hi').length).toBeLessThanOrEqual(parts * 67);
});
