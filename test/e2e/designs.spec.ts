import { addYears, dayInIndia, formatDay, addMonths } from '@mohar/domain/india/dates';
import { mattersApi } from '@mohar/domain/matters/contract';
import type { Page } from '@playwright/test';
import { photoOf } from '../support/designs';
import { goToDay } from '../support/docket';
import { samplePdf } from '../support/documents';
import { pagesOf } from '../support/pdf';
import { completeWork } from '../support/renewals';
import { expectAccessible } from './accessibility';
import { chooseFile } from './choose-file';
import { button, field, press } from './controls';
import { chip, fillFields, fillOwner, reviewAndPay } from './fill-intake';
import { DESKTOP, expect, test } from './fixtures';
import { payAtCheckout } from './pay';

const TODAY = dayInIndia(new Date());
const shown = (page: Page, text: string) => page.getByText(text).filter({ visible: true }).first();

async function save(desk: Page, action: string, values: Record<string, string> = {}) {
  await press(desk, action);
  await fillFields(desk, values);
  await press(desk, 'Save and tell the client');
  await expect(desk.getByRole('dialog')).toBeHidden();
}

async function payForMatter(page: Page) {
  await payAtCheckout(page);
  await page.waitForURL(/\/matters\/[\w-]+$/);
  return page.url().slice(-36);
}

test('journey 21: a design goes from intake to renewal', async ({ server, openAs }) => {
  test.slow();
  const filedOn = addMonths(TODAY, -116);
  goToDay(server, filedOn);
  const [owner, admin] = [await server.applicant(), await server.admin()];
  const expert = await server.expert({ credential: 'patent_agent', credentialNo: 'IN/PA-1234' });
  const page = await openAs(owner, '/packages/design');
  await page.getByRole('radio').filter({ hasText: '₹4,999.00' }).click();

  await expect(shown(page, 'even if it was you who showed it')).toBeVisible();
  await chip(page, 'Has it been shown or sold in public?', 'Yes').click();
  await expect(shown(page, 'This design probably cannot be registered')).toBeVisible();
  await chip(page, 'Has it been shown or sold in public?', 'No').click();
  await field(page, 'Article').fill('Ghee jar');
  await chip(page, 'Classes that may fit', '09-03 · Boxes, jars and tins').click();
  await expect(page.getByRole('textbox', { name: 'Locarno class' })).toHaveValue('09-03');
  await chip(page, 'What is new about its look?', 'Its shape').click();
  await chooseFile(page, button(page, 'Upload Perspective view'), await photoOf('perspective'));
  await fillOwner(page);
  await press(page, 'Review and pay');
  await expect(shown(page, 'Add a picture of this view')).toBeInViewport();
  await chooseFile(page, button(page, 'Upload Front view'), await photoOf('front'));
  await chooseFile(page, button(page, 'Upload Left side view'), await photoOf('left'));
  await expect(page.getByText(/^Uploaded/)).toHaveCount(3);
  await expectAccessible(page);
  await reviewAndPay(page);
  await expect(shown(page, 'Perspective view, Front view, Left side view')).toBeVisible();
  const matterId = await payForMatter(page);
  await expect(shown(page, 'The office usually wants 4 more views')).toBeVisible();

  await admin.call(mattersApi.assign, { params: { matterId }, body: { expertId: expert.id } });
  const [link] = await Promise.all([
    page.waitForResponse(/representation\/link/),
    press(page, 'View the sheets'),
  ]);
  const sheets = await (await page.request.get((await link.json()).url)).body();
  expect(await pagesOf(sheets)).toEqual(
    ['PERSPECTIVE', 'FRONT', 'LEFT SIDE'].map((view) =>
      expect.stringContaining(`${view} VIEW The novelty resides in the shape`),
    ),
  );
  await expectAccessible(page);

  const desk = await openAs(expert, `/matters/${matterId}`, DESKTOP);
  await save(desk, 'Mark as filed', { 'Application number': '412345-001' });
  await press(desk, 'Record “First examination report issued”');
  await field(desk, 'Date it was sent').fill(filedOn);
  await desk.getByRole('checkbox', { name: /pictures or statements need correcting/ }).click();
  await press(desk, 'Save and tell the client');
  await expect(button(page, 'Add for ₹2,499.00').first()).toBeVisible();
  await expect(
    page.getByRole('img', { name: formatDay(addMonths(filedOn, 3), 'D MMMM YYYY') }),
  ).toBeVisible();
  await save(desk, 'Record “Reply filed”', { 'Date it was filed': filedOn });
  await save(desk, 'Mark as registered', { 'Registration date': filedOn });
  await chooseFile(desk, button(desk, 'Upload certificate'), samplePdf({ name: 'Design certificate.pdf' }));
  await press(desk, 'Send to client');
  await expect(shown(page, 'Design certificate.pdf')).toBeVisible();

  server.clock.set(new Date());
  await server.sweep();
  const later = await openAs(await server.signIn(owner.id), '/notifications');
  await expect(later.getByText(/^Renewal due in \d+ days: Ghee jar/)).toBeVisible();
  await later.goto('/renewals');
  await press(later, 'Renew Ghee jar');
  await expect(later.getByRole('radio', { name: /Design renewal.*₹3,299\.00/ })).toBeChecked();
  await reviewAndPay(later);
  await completeWork(server, await server.signIn(expert.id), await payForMatter(later));
  await later.goto(`/matters/${matterId}`);
  await expect(shown(later, `It cannot be renewed beyond ${formatDay(addYears(filedOn, 15))}`)).toBeVisible();
});

test('a design registered elsewhere is offered its expiry, and restoration once it has lapsed', async ({
  server,
  openAs,
}) => {
  const registeredOn = addMonths(TODAY, -121);
  const page = await openAs(await server.applicant(), '/renewals/add');
  await chip(page, 'Type', 'Design').click();
  await fillFields(page, { 'Design number': 'Design No. 289123', 'Registration date': registeredOn });
  await press(page, `Use ${formatDay(addYears(registeredOn, 10))}`);
  await press(page, 'Save registration');
  await expect(page).not.toHaveURL(/add$/);
  await page.goto('/renewals');
  await press(page, 'Restore Design 289123');
  await page.getByRole('radio', { name: /^Other organisation/ }).click();
  await expect(
    page.getByRole('radio', { name: /Design restoration for companies.*₹17,299\.00/ }),
  ).toBeChecked();
});
