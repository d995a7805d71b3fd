import { formatInstant } from '@mohar/domain/india/dates';
import { saveChecklist } from '@mohar/server/src/paperwork/save-checklist';
import { upload, uploadPaper } from '../acts/documents';
import { apply } from '../acts/matters';
import { registerWithCertificate, signAndFile } from '../acts/paperwork';
import { talk } from '../acts/talk';
import { OWNER_PARTICULARS } from '../people';
import { draw } from '../pictures';
import { daysAgo, type Stage, type Story } from '../stage';

const { ownerName } = OWNER_PARTICULARS;

export async function* copyright(stage: Stage): Story {
  yield daysAgo(stage, 175, '12:15');
  const title = 'Recipes from the River';
  const matter = await apply(stage, {
    type: 'copyright',
    title,
    category: 'literary',
    language: 'English',
    workDocumentId: await uploadPaper(
      stage,
      { name: title, folder: 'applications' },
      { Author: ownerName, Contents: 'Sixty family recipes from Kodagu to Thanjavur' },
    ),
    published: false,
    author: ownerName,
    authorIsApplicant: true,
    ...OWNER_PARTICULARS,
  });
  yield* signAndFile(stage, matter, `90412/${formatInstant(stage.now, 'YYYY')}-CO/L`);
  yield daysAgo(stage, 61, '15:45');
  await registerWithCertificate(stage, matter, `L-990217/${formatInstant(stage.now, 'YYYY')}`);
}

export async function* patent(stage: Stage): Story {
  yield daysAgo(stage, 45, '10:50');
  const drawing = await draw({ device: 'roaster', colour: '#111827' }, 'png');
  const matter = await apply(stage, {
    type: 'patent',
    specification: 'provisional',
    title: 'Solar roaster for whole spices',
    abstract:
      'A perforated drum turns slowly in air heated by a folding solar collector. A bimetal flap lets in cool air above a set temperature, so that spices roast evenly with no power and no attendant.',
    drawingDocumentIds: [
      await upload(stage, { name: 'Roaster, figure 1.png', folder: 'applications' }, drawing),
    ],
    inventors: [{ name: ownerName, nationality: 'Indian' }],
    disclosed: false,
    applicantType: 'individual',
    ...OWNER_PARTICULARS,
  });
  const agreementId = await uploadPaper(
    stage,
    { name: 'Confidentiality agreement', folder: 'agreements' },
    { Between: `${ownerName} and Peenya Sheet Metal Works` },
  );
  yield* talk(stage, matter, [
    ['expert', 'Has anyone outside your business seen the roaster?'],
    ['owner', 'Only the workshop that built it. They signed this first.', agreementId],
    ['expert', 'Good. Keep it out of videos and fairs until I confirm the filing.'],
  ]);
  const met = { verdict: 'met' } as const;
  await saveChecklist(stage, matter.expert.id, matter.id, {
    novelty: met,
    inventiveStep: {
      verdict: 'concern',
      note: 'Solar dryers are known, so the claims should rest on the flap.',
    },
    industrialUse: met,
    subjectMatter: met,
    disclosure: met,
    description: met,
    rightToApply: met,
  });
  yield* signAndFile(stage, matter, `${formatInstant(stage.now, 'YYYY')}41990381`);
}
