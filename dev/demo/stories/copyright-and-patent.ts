import { formatInstant } from '@mohar/domain/india/dates';
import type { PatentIntake } from '@mohar/domain/intake/patent';
import { sendDisclosure } from '@mohar/server/src/drafting/disclosures';
import { saveChecklist } from '@mohar/server/src/paperwork/save-checklist';
import { upload, uploadPaper } from '../acts/documents';
import { apply } from '../acts/matters';
import { registerWithCertificate, signAndFile } from '../acts/paperwork';
import { talk } from '../acts/talk';
import { OWNER_PARTICULARS } from '../people';
import { draw } from '../pictures';
import { daysAgo, type Stage, type Story } from '../stage';
import { piratedBook } from './copies';

const { ownerName } = OWNER_PARTICULARS;
const PROVISIONAL = {
  type: 'patent',
  specification: 'provisional',
  inventors: [{ name: ownerName, nationality: 'Indian' }],
  disclosed: false,
  applicantType: 'individual',
  ...OWNER_PARTICULARS,
} satisfies Partial<PatentIntake>;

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
  yield* piratedBook(stage, matter);
}

export async function* patent(stage: Stage): Story {
  yield daysAgo(stage, 45, '10:50');
  const drawing = await draw({ device: 'roaster', colour: '#111827' }, 'png');
  const documentId = await upload(stage, { name: 'Roaster, figure 1.png', folder: 'applications' }, drawing);
  const matter = await apply(stage, {
    ...PROVISIONAL,
    title: 'Solar roaster for whole spices',
    abstract:
      'A perforated drum turns slowly in air heated by a folding solar collector. A bimetal flap lets in cool air above a set temperature, so that spices roast evenly with no power and no attendant.',
    drawingDocumentIds: [documentId],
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

export async function* halfDescribedInvention(stage: Stage): Story {
  yield daysAgo(stage, 5, '16:20');
  const matter = await apply(stage, {
    ...PROVISIONAL,
    title: 'Jar lid that measures ground spice',
    abstract:
      'A lid holds a turning disc with a pocket of one teaspoon. A half turn fills the pocket from the jar and empties it outside, while a silicone wiper keeps steam away from the spice.',
    drawingDocumentIds: [],
  });
  await sendDisclosure(stage, matter.owner, matter.id, {
    problem:
      'Cooks open a jar of podi over a steaming pan, and the powder cakes within a week. Shaker lids clog, and they measure nothing.',
    solution:
      'A disc turns between two fixed plates whose openings lie opposite each other, so the jar is never open to the air.\nA pocket in the disc carries one teaspoon from the inner opening to the outer.',
  });
}
