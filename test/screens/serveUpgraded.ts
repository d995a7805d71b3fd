// A process of its own, since the server cannot run among React Native's globals.
import { facts, upgradedServer } from '../upgrade/frozen';

const { server } = await upgradedServer();
process.once('disconnect', () => server.close());
process.send({ url: server.url, ...facts });
