import { classesApi } from '@mohar/domain/classes/contract';
import { serverForFile } from '@mohar/test/support/server-for-file';
import { workbook } from '@mohar/test/support/workbook';
import { expect, test } from 'vitest';

const server = await serverForFile();
const suggest = (person, description) => person.call(classesApi.suggest, { body: { description } });
const upload = (content) => ({ file: new File([content], 'terms') });

test('a plain description gets classes, matched words, filing wording and the forgotten class', async () => {
  const person = await server.applicant();
  const { suggestions, forgotten } = await suggest(person, 'We make desi ghee and mango achaar');
  expect(suggestions[0]).toMatchObject({
    niceClass: 29,
    title: 'Dairy, oils and preserved food',
    fit: 'likely',
    matchedWords: expect.arrayContaining(['ghee', 'achaar']),
    wordings: expect.arrayContaining(['Ghee', 'Pickles']),
  });
  expect(forgotten.map(({ niceClass }) => niceClass)).toEqual([30, 35]);
  await expect(suggest(person, ' ')).rejects.toThrow('Say what you sell or do');
});

test('an import reaches every server, replaces the last one, and survives a bad file', async () => {
  const admin = await server.admin();
  const person = (await server.applicant()).via(await server.addServer());
  const best = async (description) => (await suggest(person, description)).suggestions[0];
  expect(await best('astrolabes')).toBeUndefined();

  const first =
    'class\tbasic_no\tterm\n9\t1\tastrolabes* / sextants\n9\t1\tastrolabes* / sextants\n15\t2\tocarinas';
  expect(await admin.call(classesApi.importTerms, upload(first))).toMatchObject({ importedTerms: 2 });
  expect(await best('astrolabe')).toMatchObject({ niceClass: 9, wordings: ['Astrolabes'] });
  expect(await best('sarees')).toMatchObject({ niceClass: 25 });

  await admin.call(
    classesApi.importTerms,
    upload(
      await workbook({
        List: [
          ['Cl.', 'Indication'],
          ['Class 14', 'astrolabes'],
        ],
      }),
    ),
  );
  for (const [input, status, message] of [
    [upload('class,term\n9,abacuses\n46,robots'), 400, 'Line 3: the class must be 1–45, not “46”.'],
    [upload('class,term\n'), 400, 'There are no terms below the header.'],
    [upload(`class,term\n${'9,abacuses\n'.repeat(600_000)}`), 413, 'Max 5 MB. This file is larger.'],
    [{}, 400, 'Choose a CSV or XLSX file'],
  ]) {
    expect(await admin.refusal(classesApi.importTerms, input)).toMatchObject({ status, message });
  }
  expect(await person.refusal(classesApi.importTerms, upload(first))).toMatchObject({ status: 403 });
  expect(await admin.call(classesApi.vocabulary)).toMatchObject({ importedTerms: 1 });
  expect(await best('astrolabe')).toMatchObject({ niceClass: 14 });
  expect(await best('ocarinas')).toBeUndefined();

  expect(await admin.call(classesApi.removeImportedTerms)).toMatchObject({
    importedTerms: 0,
    importedAt: null,
  });
  expect(await best('astrolabes')).toBeUndefined();
});
