import { fieldOf, VIEWS } from '@mohar/domain/designs/views';
import type { DesignIntake } from '@mohar/domain/intake/design';
import { upload } from '../acts/documents';
import { apply } from '../acts/matters';
import { registerWithCertificate, signAndFile } from '../acts/paperwork';
import { drawJar } from '../jar';
import { OWNER_PARTICULARS } from '../people';
import { daysAgo, type Stage, type Story } from '../stage';

const NUMBER = '990264-001';

export async function* design(stage: Stage): Story {
  yield daysAgo(stage, 265, '16:20');
  const views: Partial<DesignIntake> = {};
  for (const view of VIEWS) {
    const name = `Ghee jar, ${view}.jpg`;
    views[fieldOf(view)] = await upload(stage, { name, folder: 'applications' }, await drawJar(view));
  }
  const matter = await apply(stage, {
    ...views,
    type: 'design',
    article: 'Ghee jar',
    locarno: '09-03',
    novelty: 'shape',
    disclosed: false,
    applicantType: 'individual',
    ...OWNER_PARTICULARS,
  });
  yield* signAndFile(stage, matter, NUMBER);
  yield daysAgo(stage, 150, '11:10');
  await registerWithCertificate(stage, matter, NUMBER);
}
