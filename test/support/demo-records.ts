import type { TestServer } from './server';

/** One record of each kind that a screen can show, from a demo owner's. */
export async function demoRecords({ db }: TestServer, userId: string) {
  const own = (table) => db.selectFrom(table).selectAll().where('userId', '=', userId);
  const matters = await own('matters').orderBy('createdAt').execute();
  const mark = (status) =>
    matters.find((matter) => matter.type === 'trademark' && matter.orderId && matter.status === status);
  const watch = await own('watches').executeTakeFirstOrThrow();
  const alerts = db.selectFrom('alerts').selectAll().where('watchId', '=', watch.id);
  return {
    objected: mark('objected'),
    unfiled: mark('info_needed'),
    registered: mark('registered'),
    watch,
    alert: await alerts.orderBy('foundAt', 'desc').executeTakeFirstOrThrow(),
    picture: await own('documents').where('mime', '=', 'image/png').executeTakeFirstOrThrow(),
    call: await own('consultations').where('status', '=', 'booked').executeTakeFirstOrThrow(),
  };
}
