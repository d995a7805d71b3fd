import { mattersApi } from '@mohar/domain/matters/contract';
import { goToDay } from '../support/docket';
import { samplePng } from '../support/documents';
import { advertise } from '../support/watch';
import { pickFiles } from './choose-file';
import { button, field, press } from './controls';
import { englishOn } from './english-on';
import { chip, fillFields } from './fill-intake';
import { DESKTOP, expect, test } from './fixtures';
import { hi, HINDI_PHONE } from './in-hindi';
import { enterCard } from './pay';

const PHONE = '+919876543210';
const MARK = 'रसमंजरी';
// Ahead of the browser's own clock, so that the server's day is the one shown.
const YEAR = new Date().getFullYear() + 2;

/** Names, the rival's entry in the Journal, and the wording offered for the office's English form. */
const LATIN = [/Meera Iyer|IP India|Rival Foods|^Sweets$|^Indian sweets|^Savoury snacks made from cereals/];

const inDevanagari = (digits = '') => digits.replace(/\d/g, (digit) => '०१२३४५६७८९'.charAt(Number(digit)));

// With no push and no e-mail, only SMS can reach him.
test.use({ ...HINDI_PHONE, permissions: [] });

test('journey 22: a shopkeeper checks a name, files, pays, answers a request and gets an objection and its SMS, all in Hindi', async ({
  page,
  server,
  openAs,
}) => {
  test.slow();
  async function reads(text: string) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await expect(page.getByText(hi('shell.loading')).filter({ visible: true })).toHaveCount(0);
    expect.soft(await englishOn(page, LATIN), `beside “${text}”`).toEqual([]);
  }
  async function newSms() {
    await server.sweep();
    return server.inbox.messages.splice(0).flatMap(({ to, text }) => (to === PHONE ? [text] : []));
  }
  const openTab = (name: string) => page.getByRole('navigation').getByRole('link', { name }).click();

  goToDay(server, `${YEAR}-01-04`);
  await advertise(server, [{ mark: 'RAS MANJARI', classes: [30], goods: 'Sweets' }]);

  await test.step('checks a name', async () => {
    await page.goto('/');
    await reads(hi('signIn.welcome.title'));
    await press(page, hi('door.checkName'));
    await reads(hi('names.form.submit'));
    await fillFields(page, {
      [hi('names.form.name')]: MARK,
      [hi('names.form.goods')]: 'मिठाई और नमकीन की दुकान',
    });
    await press(page, hi('names.form.submit'));
    await reads(hi('names.risk.subject', { markText: MARK, niceClass: 30 }));
    await press(page, hi('door.file'));
  });

  await test.step('signs in by mobile number', async () => {
    await reads(hi('door.file.title'));
    await field(page, hi('profile.phone')).fill('९८७६५ ४३२१०');
    await press(page, hi('signIn.code.send'));
    await reads(hi('signIn.code.title'));
    const code = String(server.inbox.codeFor(PHONE));
    expect(await newSms()).toEqual([hi('sms.code', { code })]);
    await field(page, hi('account.proof.code')).fill(code === '000000' ? '११११११' : '००००००');
    await reads(hi('signIn.refused.wrongCode'));
    await field(page, hi('account.proof.code')).fill(inDevanagari(code));

    await field(page, hi('profile.name')).fill('रमेश गुप्ता');
    await page.getByRole('button', { name: `${hi('profile.state')}:` }).click();
    await reads(hi('states.08'));
    await page.getByRole('radio', { name: hi('states.08') }).click();
    await page.getByRole('checkbox').press('Space');
    await reads(hi('signIn.new.profile.title'));
    await press(page, hi('signIn.new.submit'));
  });

  await test.step('files and pays', async () => {
    await expect(field(page, hi('intake.markText'))).toHaveValue(MARK);
    await press(page, hi('common.reviewAndPay'));
    await reads(hi('owners.pin.wrong'));
    await chip(page, hi('intake.use.ask'), hi('intake.use.in_use')).press('Space');
    await fillFields(page, {
      [hi('common.class')]: '३०',
      [hi('intake.firstUsedOn')]: '०५/०३/२०२१',
      [hi('owners.address.ask')]: '१२, जौहरी बाज़ार',
      [hi('owners.city')]: 'जयपुर',
      [hi('owners.pin')]: '३०२००३',
    });
    await reads(hi('intake.draft.saved'));
    await press(page, hi('common.reviewAndPay'));
    await reads(hi('checkout.fees'));
    const [paymentPage] = await Promise.all([
      page.waitForEvent('popup'),
      press(page, hi('checkout.pay', { amount: 579_900 })),
    ]);
    await enterCard(paymentPage);
    await reads(hi('matters.timeline'));
  });

  const { id: matterId, intake } = await server.db
    .selectFrom('matters')
    .selectAll()
    .executeTakeFirstOrThrow();
  expect(intake).toMatchObject({
    niceClass: 30,
    firstUsedOn: '2021-03-05',
    pin: '302003',
    state: 'Rajasthan',
  });
  const [expert, admin] = [await server.expert(), await server.admin()];
  await admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: expert.id } });
  // Her browser is in Hindi too, and staff's screens stay in English.
  const desk = await openAs(expert, `/matters/${matterId}`, { ...DESKTOP, locale: 'hi-IN' });

  await test.step('answers a request', async () => {
    await desk.getByRole('button', { name: /^Request \d papers/ }).click();
    await reads(hi('requests.open.client', { count: 3 }));
    expect(await newSms()).toEqual([hi('sms.request', { title: 'Rasamanjari' })]);
    const uploads = page.getByRole('button', { name: hi('uploads.wanted', { label: '' }).trim() });
    for (const left of [2, 1, 0]) {
      await uploads.first().click();
      await reads(hi('uploads.from.files'));
      const photo = samplePng({ name: `IMG_${left}.PNG` });
      await pickFiles(
        page,
        page.getByRole('dialog').getByText(hi('uploads.from.files'), { exact: true }),
        photo,
      );
      await reads(hi('requests.answer.pageUnsent', { page: 1 }));
      await press(page, hi('requests.answer.sendPages', { count: 1 }));
      await expect(desk.getByText(photo.name).first()).toBeVisible();
      await expect(uploads).toHaveCount(left);
    }
    await reads(hi('requests.received'));
  });

  await test.step('gets an objection and its SMS', async () => {
    await expert.call(mattersApi.move, {
      params: { matterId },
      body: { to: 'filed', applicationNo: '6300001' },
    });
    await reads('6300001');
    await press(page, hi('shell.back'));
    goToDay(server, `${YEAR}-02-10`);
    expect(await newSms()).toEqual([]);
    await desk.clock.setFixedTime(server.clock.now());
    await desk.reload();
    await press(desk, 'Record “Examination report issued”');
    await field(desk, 'Date it was sent').fill(`9/2/${YEAR}`);
    await desk.getByRole('checkbox', { name: /too close to an earlier one/ }).click();
    await press(desk, 'Add a cited mark');
    await field(desk, 'Its number').fill('4012345');
    await desk.getByRole('textbox', { name: /^The mark/ }).fill('RAS MANJARI');
    await press(desk, 'Save and tell the client');
    await expect(desk.getByRole('list', { name: 'Timeline' })).toContainText('Examination report issued');

    expect(await newSms()).toEqual([hi('sms.objection', { title: 'Rasamanjari' })]);
    await openTab(hi('screens.Home'));
    await reads(`9 मार्च ${YEAR}`);
    await button(page, new RegExp(MARK)).first().click();
    await expect(page.getByRole('list', { name: hi('matters.timeline') })).toContainText(
      hi('steps.examination_report'),
    );
    await expect(page.getByRole('group', { name: hi('story.title') })).toContainText('आपत्ति');
    await press(page, hi('story.objection.cited', { count: 1 }));
    await reads('4012345');
    await press(page, hi('glossary.explain'));
    await reads(hi('glossary.examination.meaning'));
  });

  await test.step('finds it all again', async () => {
    for (const path of ['/matters', '/chat', '/notifications', '/deadlines', '/spending']) {
      await page.goto(path);
      await reads(MARK);
    }
    await page.goto('/vault');
    await reads('IMG_0.PNG');
    await openTab(hi('screens.More'));
    await reads(hi('myData.delete'));
  });
});
