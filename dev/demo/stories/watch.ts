import { dismissAlert, escalateAlert } from '@mohar/server/src/watch/answer-alert';
import { logAlert } from '@mohar/server/src/watch/log-alert';
import { addWatch } from '@mohar/server/src/watch/save-watch';
import { buy } from '../acts/buy';
import type { DemoMatter } from '../acts/matters';
import { talk } from '../acts/talk';
import { OWNER_PARTICULARS } from '../people';
import { daysAgo, type Stage, type Story } from '../stage';

/** Its alerts come from the issues in register.ts. */
export async function* watchOver(stage: Stage, { id: matterId, title, owner, expert }: DemoMatter): Story {
  yield daysAgo(stage, 88, '20:30');
  await buy(stage, owner, { grants: 'watch', variant: 'year' }, { matterId });
  const { ownerName } = OWNER_PARTICULARS;
  const watchId = await addWatch(stage, owner.id, {
    kind: 'trademark',
    subject: title,
    classes: [29, 30],
    ownerName,
    matterId,
  });
  const alertOn = (conflictingName: string): Promise<{ id: string }> =>
    stage.db
      .selectFrom('alerts')
      .select('id')
      .where((where) => where.and({ watchId, conflictingName }))
      .executeTakeFirstOrThrow();

  yield daysAgo(stage, 13, '09:40');
  await dismissAlert(stage, owner.id, (await alertOn('KAVERI DAIRY')).id, true);
  const { threadId } = await escalateAlert(stage, owner.id, (await alertOn('CAUVERY KITCHENS')).id);
  yield* talk(stage, { threadId, owner, expert }, [
    ['owner', 'They sell masalas too. Should I worry?'],
    [
      'expert',
      'Said aloud it is your name, on the same goods. I would oppose it. The alert shows the last day.',
    ],
  ]);

  yield daysAgo(stage, 8, '17:00');
  await logAlert(stage, expert.id, {
    watchId,
    conflictingName: 'Kaveri’s Kitchen Masala',
    source: 'An online marketplace',
    similarity: 0.85,
    isAdvertised: false,
    classes: [30],
    note: 'A seller in Hosur lists rasam powder under this name. I found no application, so a letter may be enough.',
  });
}
