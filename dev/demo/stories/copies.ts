import { CHOICE_PACKAGES } from '@mohar/domain/copies/choices';
import { dayInIndia } from '@mohar/domain/india/dates';
import { reportCopy } from '@mohar/server/src/copies/save-report';
import { buy } from '../acts/buy';
import { upload } from '../acts/documents';
import { type DemoMatter, record, takeOn } from '../acts/matters';
import { OWNER_PARTICULARS } from '../people';
import { draw } from '../pictures';
import { daysAgo, type Stage, type Story } from '../stage';

/** The platform has blocked it, and the 21 days for a court order are running. */
export async function* piratedBook(stage: Stage, book: DemoMatter): Story {
  yield daysAgo(stage, 6, '21:10');
  const cover = await draw({ device: 'river', colour: '#1d4ed8', words: 'River Recipes PDF' }, 'jpeg');
  const { id: reportId } = await reportCopy(stage, book.owner, {
    matterId: book.id,
    right: 'copyright',
    subject: book.title,
    seller: 'Budget Ebooks',
    link: 'https://bazaar.example/budget-ebooks/river-recipes-pdf',
    account: 'They sell a scan of my whole book for ₹49, under a new cover and without my name.',
    seenOn: dayInIndia(stage.now),
    documentIds: [await upload(stage, { name: 'Their listing.jpg', folder: 'evidence' }, cover)],
  });
  const order = await buy(stage, book.owner, CHOICE_PACKAGES.takedown, {
    reportId,
    ...OWNER_PARTICULARS,
    isDeclared: true,
  });
  const takedown = await takeOn(stage, order, book);
  yield daysAgo(stage, 4, '12:30');
  await record(stage, takedown, 'takedown_sent');
  yield daysAgo(stage, 3, '16:05');
  await record(stage, takedown, 'listing_removed');
}
