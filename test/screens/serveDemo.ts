// A process of its own, since the server cannot run among React Native's globals.
import { seedDemo } from '../support/demo';
import { demoRecords } from '../support/demo-records';
import { startTestServer } from '../support/server';

const server = await startTestServer();
process.once('disconnect', () => server.close());
const { owner, expert } = await seedDemo(server, { oneIn: 400 });
process.send({ url: server.url, applicant: owner, expert, records: await demoRecords(server, owner.id) });
