import { addDays, addYears, type Day } from '@mohar/domain/india/dates';
import { completeRegistration, type RegistrationDetails } from '@mohar/domain/renewals/registration';
import { addRegistration, addToPortfolio } from '@mohar/server/src/renewals/save-registration';
import { buy } from '../acts/buy';
import { uploadPaper } from '../acts/documents';
import { file, markRegistered, takeOn } from '../acts/matters';
import { daysAgo, type Stage, type Story } from '../stage';

function markExpiring(expiresOn: Day, title: string, niceClass: number, number: number): RegistrationDetails {
  const filedOn = addYears(expiresOn, -10);
  return {
    type: 'trademark',
    title,
    niceClass,
    registrationNo: String(number),
    filedOn,
    registeredOn: addDays(filedOn, 500),
    expiresOn,
  };
}

/** What the demo applicant held before Mohar: one mark since renewed, one coming up, and a patent. */
export async function* outsideRegistrations(stage: Stage): Story {
  const { today, people } = stage;
  const { owner } = people;
  yield daysAgo(stage, 440, '19:30');
  const runsFrom = addDays(today, -160);
  const renewed = await addRegistration(stage, owner.id, markExpiring(runsFrom, 'Rao Mess', 43, 9010476));
  await addRegistration(stage, owner.id, markExpiring(addDays(today, 47), 'Ajji’s Podi', 30, 9012835));
  const filedOn = addYears(addDays(today, 230), -7);
  await addRegistration(stage, owner.id, {
    type: 'patent',
    title: 'Self-cleaning wet grinder',
    registrationNo: '990148',
    filedOn,
    registeredOn: addYears(filedOn, 3),
    paidUntil: addYears(filedOn, 7),
  });
  await uploadPaper(
    stage,
    { name: 'Food business licence', folder: 'other' },
    { Business: 'Kaveri Kitchen' },
  );

  yield daysAgo(stage, 228, '09:20');
  const intake = { registrationId: renewed.id, runsFrom, applicantType: 'individual' };
  const renewal = await takeOn(
    stage,
    await buy(stage, owner, { grants: 'renewal', variant: 'on_time' }, intake),
    people,
  );
  yield daysAgo(stage, 227);
  await file(stage, renewal, 'R-9010476');
  yield daysAgo(stage, 212);
  await markRegistered(stage, renewal);
}

const BRANDS = [
  'Gill Agro',
  'Sarson Sona',
  'Doaba Fresh',
  'Pind Pantry',
  'Kanak Kothi',
  'Beas Valley',
  'Chaati',
  'ਸਾਂਝਾ ਖੇਤ',
  'Tandoor Trail',
  'Gur Ghar',
];
const CLASSES = [29, 30, 31, 35];

/** Ten brands in four classes each. The oldest are overdue, and the newest has years to run. */
export async function* fortyMarks(stage: Stage): Story {
  yield daysAgo(stage, 300);
  const marks = BRANDS.flatMap((title) => CLASSES.map((niceClass) => ({ title, niceClass }))).map(
    ({ title, niceClass }, index) =>
      markExpiring(
        addDays(stage.today, index * (index + 30) - 50),
        title,
        niceClass,
        9_020_000 + index * 731,
      ),
  );
  await addToPortfolio(
    stage,
    marks.map((mark) => ({ ...completeRegistration(mark), userId: stage.people.largeOwner.id })),
  );
}
