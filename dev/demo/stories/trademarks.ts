import { addDays, addYears } from '@mohar/domain/india/dates';
import type { TrademarkIntake } from '@mohar/domain/intake/trademark';
import { addForeignFiling } from '@mohar/server/src/abroad/save-filing';
import { addNote } from '@mohar/server/src/console/private-notes';
import { bookConsultation } from '@mohar/server/src/consultations/book-consultation';
import { offerAddOn } from '@mohar/server/src/docket/offers';
import { askForQuote } from '@mohar/server/src/docket/quotes';
import { withdrawMatter } from '@mohar/server/src/matters/withdraw-matter';
import { saveOrderReport } from '@mohar/server/src/name-check/order-reports';
import { amendParticulars } from '@mohar/server/src/paperwork/amend-particulars';
import { requestPapers } from '@mohar/server/src/paperwork/request-papers';
import { buy, packageIdOf } from '../acts/buy';
import { upload, uploadPaper } from '../acts/documents';
import { sendReplyForApproval } from '../acts/drafting';
import { apply, type DemoMatter, file, FULL_COVER, record } from '../acts/matters';
import { registerWithCertificate, signAndFile } from '../acts/paperwork';
import { talk } from '../acts/talk';
import { OWNER_PARTICULARS } from '../people';
import { draw } from '../pictures';
import { daysAgo, type Stage, type Story } from '../stage';
import { watchOver } from './watch';

function mark(markText: string, niceClass: number, description: string): TrademarkIntake {
  return {
    type: 'trademark',
    markText,
    niceClass,
    description,
    use: 'proposed',
    applicantType: 'individual',
    ...OWNER_PARTICULARS,
  };
}

async function applyAndCheck(stage: Stage, intake: TrademarkIntake, covers?: string[]): Promise<DemoMatter> {
  const matter = await apply(stage, intake, { covers });
  await saveOrderReport(stage, matter.id);
  return matter;
}

async function* registeredLogo(stage: Stage): Story {
  yield daysAgo(stage, 470);
  const logo = await draw({ device: 'pot', colour: '#9a3412', words: 'Kaveri Kitchen' }, 'png');
  const matter = await applyAndCheck(stage, {
    ...mark('Kaveri Kitchen', 30, 'Spices; spice mixes; chutney powders; ready-to-cook dosa and idli mixes'),
    logoDocumentId: await upload(stage, { name: 'Kaveri Kitchen logo.png', folder: 'applications' }, logo),
    use: 'in_use',
    firstUsedOn: addYears(stage.today, -4),
  });
  yield* signAndFile(stage, matter, '9104417');
  yield daysAgo(stage, 310);
  await record(stage, matter, 'accepted');
  yield daysAgo(stage, 290);
  await record(stage, matter, 'advertised');
  yield daysAgo(stage, 150, '15:20');
  await registerWithCertificate(stage, matter, '9104417');
  const filedOn = addDays(stage.today, -330);
  for (const filing of [
    { route: 'madrid' as const, countries: ['US', 'GB', 'AE', 'SG'], number: '9900417' },
    { route: 'national' as const, countries: ['LK'], number: '990262', renewsOn: addYears(filedOn, 10) },
  ])
    await addForeignFiling(stage, matter.expert.id, {
      params: { matterId: matter.id },
      body: { ...filing, status: 'registered', filedOn },
    });
  yield* talk(stage, matter, [
    ['expert', 'Nobody opposed, and Kaveri Kitchen is registered. The certificate is in your vault.'],
    ['owner', 'Wonderful! Can I print ® on the next batch of pouches?'],
    ['expert', 'Yes, on the spices and mixes. Not on the pickles: they are in another class.'],
  ]);
  yield* watchOver(stage, matter);
}

async function* awaitingHearing(stage: Stage): Story {
  yield daysAgo(stage, 385, '12:40');
  const matter = await applyAndCheck(
    stage,
    mark('Tiffin Tales', 43, 'Restaurant, café and catering services'),
  );
  const { id: matterId, owner, expert } = matter;
  yield* signAndFile(stage, matter, '9131208');
  yield daysAgo(stage, 205);
  await record(stage, matter, 'examination_report', { note: 'Section 9: “Tiffin” describes the services.' });
  yield daysAgo(stage, 203, '19:05');
  await buy(stage, owner, { grants: 'add_on', variant: 'examination_reply' }, { matterId });
  yield daysAgo(stage, 190);
  await record(stage, matter, 'reply_filed');
  yield daysAgo(stage, 9, '16:10');
  await record(stage, matter, 'hearing_fixed', {
    fixedFor: addDays(stage.today, 26),
    details: { hearingTime: '10:30 am', hearingPlace: 'Chennai, by video' },
  });
  const packageId = await packageIdOf(stage, { grants: 'add_on', variant: 'hearing' });
  const note = 'The hearing is by video. I can appear for you, and you need not attend.';
  await offerAddOn(stage, expert.id, { params: { matterId }, body: { packageId, note } });
  await askForQuote(stage, owner.id, {
    params: { matterId },
    body: {
      subject: 'Franchise agreement',
      particulars: 'A partner in Mysuru wants to open under our name.',
    },
  });
}

async function* withdrawn(stage: Stage): Story {
  yield daysAgo(stage, 330, '21:15');
  const matter = await applyAndCheck(
    stage,
    mark('Majjige Mane', 29, 'Buttermilk; lassi; curd and other milk products'),
  );
  yield* signAndFile(stage, matter, '9150032');
  yield daysAgo(stage, 240);
  await withdrawMatter(stage, matter.owner.id, matter.id, 'We have dropped the dairy range.');
}

async function* advertised(stage: Stage): Story {
  yield daysAgo(stage, 260, '10:25');
  const matter = await applyAndCheck(
    stage,
    mark('नानी की बरनी', 29, 'Pickles; preserved fruits and vegetables; jams'),
  );
  yield* signAndFile(stage, matter, '9172954');
  yield daysAgo(stage, 70);
  await record(stage, matter, 'accepted');
  yield daysAgo(stage, 52);
  await record(stage, matter, 'advertised');
}

async function* objected(stage: Stage): Story {
  yield daysAgo(stage, 120, '14:30');
  const matter = await applyAndCheck(
    stage,
    mark('Malnad Mornings', 30, 'Roasted coffee beans; filter coffee powder'),
    FULL_COVER,
  );
  const { id: matterId, owner, expert } = matter;
  yield* signAndFile(stage, matter, '9218760');

  yield daysAgo(stage, 60);
  await addForeignFiling(stage, owner.id, {
    params: { matterId },
    body: {
      route: 'madrid',
      countries: ['AU', 'New Zealand'],
      number: '9900876',
      status: 'pending',
      filedOn: addDays(stage.today, -62),
    },
  });

  yield daysAgo(stage, 24);
  const note = 'Section 11: the examiner cites MALNAD MORN, for tea.';
  const documentId = await uploadPaper(
    stage,
    { name: 'Examination report, Malnad Mornings', folder: 'applications', by: expert },
    { Objection: note },
  );
  await record(stage, matter, 'examination_report', {
    note,
    documentId,
    details: {
      grounds: ['similar_mark'],
      citedMarks: [
        {
          number: '9104417',
          mark: 'MALNAD MORN',
          niceClass: 30,
          proprietor: 'Morn Tea Estates',
          status: 'Registered',
          goods: 'Tea',
        },
      ],
    },
  });
  await addNote(
    stage,
    expert.id,
    matterId,
    'The cited mark is for tea alone. Offer to limit the goods to coffee.',
  );
  yield* talk(stage, matter, [
    ['owner', 'It says Objected. Have we lost the name?'],
    [
      'expert',
      'No. The examiner found one similar mark, and we have a month to answer. Your package covers the reply.',
    ],
  ]);

  yield daysAgo(stage, 1, '16:00');
  const label = await draw({ device: 'sun', colour: '#5b3a1e', words: 'Malnad Mornings' }, 'png');
  const labelId = await upload(stage, { name: 'Malnad Mornings label.png', folder: 'evidence' }, label);
  const startsAt = daysAgo(stage, -2, '11:30').toISOString();
  await bookConsultation(stage, owner.id, { matterId, startsAt, topic: 'Go through the reply' });
  await sendReplyForApproval(
    stage,
    matter,
    'We tell the examiner that your mark looks and sounds different from MALNAD MORN. Please check your name and your goods.',
  );
  yield* talk(
    stage,
    matter,
    [
      ['owner', 'Here is the label that we plan to print. I have also booked a call.', labelId],
      [
        'expert',
        'Thank you. The reply is drafted. We will go through it on the call, and I will file it that day.',
      ],
    ],
    'unread',
  );
}

async function* awaitingPapers(stage: Stage): Story {
  yield daysAgo(stage, 4, '18:45');
  const { id, expert } = await applyAndCheck(
    stage,
    {
      ...mark('Ragi Rani', 30, 'Millet biscuits; ragi malt; breakfast cereals'),
      use: 'in_use',
      firstUsedOn: addYears(stage.today, -1),
    },
    FULL_COVER,
  );
  yield daysAgo(stage, 1, '10:05');
  await requestPapers(stage, expert, id, stage.server.settings.seller);
}

async function* amended(stage: Stage): Story {
  yield daysAgo(stage, 5, '13:10');
  const intake = mark('Kaveri Kitchen Pantry', 35, 'Our shop and website');
  const { id, expert } = await applyAndCheck(stage, intake);
  yield daysAgo(stage, 4, '10:15');
  await amendParticulars(stage, expert, id, {
    intake: {
      ...intake,
      description: 'Retail and online retail services for spices, pickles and packaged foods',
    },
    note: 'The Registry wants to be told what the shop sells.',
  });
}

async function* wholeBrand(stage: Stage): Story {
  yield daysAgo(stage, 40, '20:15');
  const inClass = (niceClass: number, goods: string): Promise<DemoMatter> =>
    apply(stage, {
      ...mark('Baba Budan Brew', niceClass, goods),
      jointOwners: [{ ...OWNER_PARTICULARS, applicantType: 'individual', ownerName: 'Kiran Rao' }],
    });
  const first = await inClass(30, 'Roasted coffee; tea');
  const others = [await inClass(35, 'Online retail of coffee and tea'), await inClass(43, 'Café services')];
  yield daysAgo(stage, 39, '10:20');
  yield* signAndFile(stage, first, '6890101');
  for (const [index, matter] of others.entries()) await file(stage, matter, `${6890102 + index}`);
}

export const TRADEMARKS = [
  wholeBrand,
  registeredLogo,
  awaitingHearing,
  withdrawn,
  advertised,
  objected,
  awaitingPapers,
  amended,
];
