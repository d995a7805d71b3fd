import { announcePosts } from '@mohar/server/src/news/announce-posts';
import { writePost } from '@mohar/server/src/news/save-post';
import { daysAgo, type Stage, type Story } from '../stage';

const POSTS = [
  {
    age: 96,
    title: '™ or ®: which may you print?',
    summary: 'One only says that you claim the name. The other needs a registration.',
    bodyHtml: `<p>™ tells people that you treat a name or logo as your trademark. It needs nobody’s permission.</p>
      <h2>Wait for the certificate</h2>
      <p>® says that the mark is registered. Claiming that falsely is penalised by section 107 of the Trade Marks Act, and a pending application is not a registration.</p>
      <p>A registration covers only the goods and services that it lists. If yours is for spices, keep ® off your café’s signboard.</p>`,
  },
  {
    age: 58,
    title: 'File your invention before you show it',
    summary: 'A launch video or a sale can cost you the patent.',
    bodyHtml: `<p>An invention must be new on the day that you apply. Your own sale, post or pitch in public counts against you, because India has no general grace period.</p>
      <h2>If you are not ready</h2>
      <p>File a provisional specification. It holds your date for what it describes, and gives you 12 months to file the complete one. Miss that day and the application is treated as abandoned.</p>
      <p>Until you file, have anyone who must see the invention sign a confidentiality agreement.</p>`,
  },
  {
    age: 27,
    title: 'Your mark’s ten years began when you filed',
    summary: 'The date on the certificate is not the one to count from.',
    bodyHtml: `<p>A trademark is registered for ten years from the day of the application, however long the certificate took.</p>
      <ul><li>You can renew in the year before it expires.</li>
      <li>For six months afterwards you can still renew, with a surcharge.</li>
      <li>Up to a year after expiry you can ask for the mark to be restored, which costs more and can be refused.</li></ul>
      <p>Add your older registrations under Renewals, and Mohar will remind you of each.</p>`,
  },
  {
    age: 2,
    title: '“Objected” does not mean refused',
    summary: 'What an examination report is, and the one date in it that matters.',
    bodyHtml: `<p>An examiner usually objects for one of two reasons: the mark only describes the goods (section 9), or it is close to an earlier mark (section 11).</p>
      <h2>You have one month</h2>
      <p>Without a reply in that time the Registry may treat the application as abandoned. A report sent by e-mail counts as served when it is sent, so do not count from the day that you read it.</p>
      <h2>What helps</h2>
      <p>Send your expert your earliest dated invoices, labels and advertisements. If the reply does not settle it, you can be heard before the Registry decides.</p>`,
  },
];

export async function* news(stage: Stage): Story {
  for (const { age, ...post } of POSTS) {
    yield daysAgo(stage, age, '09:00');
    await writePost(stage, post);
    await announcePosts(stage);
  }
}
