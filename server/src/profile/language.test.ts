import { accountsApi } from '@mohar/domain/accounts/contract';
import { pathOf } from '@mohar/domain/contract/endpoint';
import { privacyApi } from '@mohar/domain/privacy/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { Client } from '@mohar/test/support/client';
import { newEmail, newPhone } from '@mohar/test/support/server';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';

const server = await serverForFile();

const postInHindi = (endpoint, body) =>
  fetch(server.url + pathOf(endpoint, {}), {
    method: 'POST',
    headers: { 'accept-language': 'hi-IN', 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

async function subjectsTo(address) {
  await server.settle();
  return server.inbox.sentTo(address).map(({ subject }) => subject);
}

async function hindiReader() {
  const asha = await server.applicant({ email: newEmail() });
  await asha.call(profileApi.chooseLanguage, { body: { language: 'hi' } });
  return asha;
}

test('someone who is not signed in gets codes and refusals in the language of the request', async () => {
  const email = newEmail();
  await postInHindi(accountsApi.sendSignUpEmailCode, { email });
  await server.stranger.call(accountsApi.sendResetCode, { body: { email } });
  expect(await subjectsTo(email)).toEqual(['आपका मोहर कोड', 'Your Mohar code']);

  const faultsOf = async (...request) => (await (await postInHindi(...request)).json()).fields;
  expect(await faultsOf(accountsApi.verifySignUpEmail, { email, code: '1', password: 'aaaaaaaa' })).toEqual({
    code: '6 अंकों का कोड लिखें',
    password: expect.stringContaining('सब एक जैसे न हों'),
  });
  expect(await faultsOf(accountsApi.signInWithPassword, { email, password: 'not mine' })).toEqual({
    password: 'ई-मेल पता या पासवर्ड सही नहीं है',
  });
});

test('codes and word of a change go in the language that the person chose', async () => {
  const asha = await hindiReader();
  const { email } = asha.user;
  await asha.call(profileApi.sendProofCode, { body: { via: 'email' } });
  const { proof } = await asha.call(profileApi.proveByCode, {
    body: { via: 'email', code: server.inbox.codeFor(email) },
  });
  const address = newEmail();
  await asha.call(profileApi.sendEmailCode, { body: { address } });
  await asha.call(profileApi.changeEmail, { body: { address, proof, code: server.inbox.codeFor(address) } });
  expect(await subjectsTo(email)).toEqual(['आपका मोहर कोड', 'मोहर पर आपका ई-मेल पता बदला गया है']);
});

test('the export’s read-me is in the person’s language', async () => {
  const { url } = await (await hindiReader()).call(privacyApi.exportLink);
  const zip = unzipSync(await server.bytesAt(url));
  expect(strFromU8(zip['README.txt'])).toMatch(/^मोहर में आपका डेटा, जैसा वह \d+ [^a-z]+ बजे/);
});

test('of two devices’ choices, the one made last stands, whichever arrives last', async () => {
  const asha = await server.applicant();
  const choose = async (language, minutesAgo) =>
    (await asha.call(profileApi.chooseLanguage, { body: { language, minutesAgo } })).language;
  expect(await choose('hi', 30)).toBe('hi');
  expect(await choose('en', 60)).toBe('hi');
  expect(await choose('en', 10)).toBe('en');
  expect(await choose('hi', undefined)).toBe('hi');
});

test.each(['en', 'hi'])('an account made in %s starts in that language', async (language) => {
  const [visitor, phone] = [new Client(server.url, undefined, language), newPhone()];
  await visitor.call(accountsApi.sendPhoneCode, { body: { phone } });
  const code = server.inbox.codeFor(phone);
  const { ticket } = await visitor.call(accountsApi.verifyPhoneCode, { body: { phone, code } });
  const body = { ticket, name: 'Asha Rao', state: 'Goa', acceptsTerms: true };
  expect((await visitor.call(accountsApi.createAccount, { body })).user.language).toBe(language);
});
