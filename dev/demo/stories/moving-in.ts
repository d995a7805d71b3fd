import { addDays, addYears } from '@mohar/domain/india/dates';
import { importPortfolio } from '@mohar/server/src/portfolio/import-portfolio';
import readPortfolio from '@mohar/server/src/portfolio/read-portfolio.task';
import { addRegistration } from '@mohar/server/src/renewals/save-registration';
import { daysAgo, type Stage, type Story } from '../stage';

/** The firm imports two clients who have not joined, and an owner tracks what another agent filed. */
export async function* movingIn(stage: Stage): Story {
  const { today, people } = stage;
  const sheet = [
    'Our ref,Client,Mobile,Trademark,Application no,Class,Status,Filing date,Notice date',
    `TM/101,Malabar Coir Works,6100000101,Coirloom,9021101,27,Registered,${addYears(today, -6)},`,
    `TM/102,Malabar Coir Works,6100000101,Husk & Weave,9021102,27,Objected,${addYears(today, -1)},${addDays(today, -6)}`,
    `TM/103,Tapti Pumps LLP,6100000102,Jalvega,9021103,7,Opposed,${addYears(today, -2)},`,
  ];
  yield daysAgo(stage, 2);
  const importer = { actorId: people.expert.id, holderId: people.expert.id, deskIds: [people.expert.id] };
  const portfolio = await readPortfolio(Buffer.from(sheet.join('\n')), stage.now);
  await importPortfolio(stage, importer, portfolio, { fileName: 'Docket.csv', choices: {} });
  await addRegistration(stage, people.largeOwner.id, {
    type: 'trademark',
    title: 'Kesar Kulfi',
    registrationNo: '9021104',
    niceClass: 30,
    status: 'objected',
    noticeOn: addDays(today, -9),
  });
}
