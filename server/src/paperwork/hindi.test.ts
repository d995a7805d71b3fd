import { ordersApi } from '@mohar/domain/orders/contract';
import { paperworkApi } from '@mohar/domain/paperwork/contract';
import { profileApi } from '@mohar/domain/profile/contract';
import { sampleTrademark } from '@mohar/test/support/intakes';
import { assignedMatter } from '@mohar/test/support/matters';
import { MARK_PACKAGE, orderBody } from '@mohar/test/support/orders';
import { printed, sheetOf } from '@mohar/test/support/paperwork';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { expect, test } from 'vitest';

const server = await serverForFile();
const IN_USE = { use: 'in_use', firstUsedOn: '2021-03-05', applicantType: 'startup', legalForm: 'llp' };
const COMMISSIONED = { author: 'Ravi Iyer', authorIsApplicant: false, authorAddress: '2 Lake Road, Pune' };
const DEVANAGARI = /\p{Script=Devanagari}/u;
const withoutHindi = (text: string) => text.match(/[A-Za-z\d]+/g);

test.each([
  ['authorisation', 'trademark', IN_USE],
  ['affidavit', 'trademark', IN_USE],
  ['no_objection', 'copyright', COMMISSIONED],
] as const)('a Hindi reader’s %s gains a note, and is otherwise the same', async (paper, type, intake) => {
  const matter = await assignedMatter(server, { type, intake });
  const { owner, expert } = matter;
  const sheets = async (language) => [
    await sheetOf({ ...matter, expert: expert.speaking(language) }),
    await printed(server, expert, matter, 'filing_sheet'),
  ];
  const [english, englishSheets] = [await printed(server, owner, matter, paper), await sheets('en')];
  await owner.call(profileApi.chooseLanguage, { body: { language: 'hi' } });
  const hindi = await printed(server, owner.speaking('hi'), matter, paper);

  expect(english).not.toMatch(DEVANAGARI);
  expect(hindi).toContain('साइन');
  expect(withoutHindi(hindi)).toEqual(withoutHindi(english));
  expect(await sheets('hi')).toEqual(englishSheets);
});

test('Checkout gives the particulars, and what is wrong with them, in Hindi', async () => {
  const owner = (await server.applicant()).speaking('hi');
  const quote = async (changes) =>
    owner.call(ordersApi.quote, {
      body: await orderBody(server, MARK_PACKAGE, sampleTrademark(changes)),
    });
  const { summary } = await quote(IN_USE);
  expect(Object.fromEntries(summary.map(({ label, value }) => [label, value]))).toMatchObject({
    मार्क: 'Kaapi Katte',
    इस्तेमाल: '5 मार्च 2021 से इस्तेमाल में है',
    'आवेदक का प्रकार': 'स्टार्टअप',
    'मालिक का पता': '14, 3rd Cross, Indiranagar, Bengaluru, कर्नाटक 560038',
  });
  await expect(quote({ pin: '56' })).rejects.toMatchObject({
    body: { fields: { pin: '6 अंकों का पिन कोड लिखें' } },
  });
});

test('answers in Devanagari are printed as typed, until an amendment that each side reads in its own language', async () => {
  const intake = {
    ownerName: 'राम कुमार',
    city: 'आगरा',
    description: 'नमकीन और चाय का मसाला',
    pin: '२८२ ००१',
    niceClass: '३०',
  };
  const matter = await assignedMatter(server, { intake });
  const { owner, expert, params } = matter;
  expect(await sheetOf(matter)).toMatchObject({
    Applicant: { Name: 'राम कुमार', 'PIN code': '282001' },
    'Goods or services': { Class: '30', Description: intake.description },
  });
  expect(await printed(server, owner, matter, 'authorisation')).toContain('आगरा');

  const amended = sampleTrademark({
    ...intake,
    ownerName: 'Ram Kumar',
    use: 'in_use',
    firstUsedOn: '2021-03-05',
  });
  await expert.call(paperworkApi.amend, { params, body: { intake: amended } });
  const noteFor = async (reader) => (await matter.read(reader)).timeline[0].note;
  expect(await noteFor(expert)).toBe(
    'Use: Used since 5 Mar 2021 (was Proposed to be used)\nOwner: Ram Kumar (was राम कुमार)',
  );
  const note = await noteFor(owner.speaking('hi'));
  expect(note).toContain('आगे इस्तेमाल होगा');
  expect(withoutHindi(note)).toEqual(['5', '2021', 'Ram', 'Kumar']);
  expect(await printed(server, owner, matter, 'authorisation')).toContain('Ram Kumar');
});
