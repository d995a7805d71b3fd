import type { TestServer } from './server';

/** One record of each kind that a screen can show, from a demo owner's. */
export async function demoRecords({ db }: TestServer, userId: string) {
  const own = (table) => db.selectFrom(table).selectAll().where('userId', '=', userId);
  const matters = await own('matters').orderBy('createdAt').execute();
  const mark = (status) =>
    matters.find((matter) => matter.type === 'trademark' && matter.orderId && matter.status === status);
  const watch = await own('watches').executeTakeFirstOrThrow();
  const alerts = db.selectFrom('alerts').selectAll().where('watchId', '=', watch.id);
  const call = await own('consultations').where('status', '=', 'booked').executeTakeFirstOrThrow();
  const clients = db.selectFrom('firmClients').innerJoin('users', 'id', 'userId').select(['id', 'name']);
  return {
    objected: mark('objected'),
    unfiled: mark('info_needed'),
    registered: mark('registered'),
    drafted: await db
      .selectFrom('manuscriptApprovals')
      .innerJoin('matters', 'id', 'matterId')
      .select(['id', 'title', 'versionId'])
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow(),
    watch,
    copy: await own('copyReports').executeTakeFirst(),
    alert: await alerts.orderBy('foundAt', 'desc').executeTakeFirstOrThrow(),
    picture: await own('documents').where('mime', '=', 'image/png').executeTakeFirstOrThrow(),
    call,
    withoutCall: [mark('filed'), mark('hearing')].find(({ id }) => id !== call.matterId),
    client: await clients.orderBy('name').executeTakeFirstOrThrow(),
  };
}
