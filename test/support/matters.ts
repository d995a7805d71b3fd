import { dayInIndia } from '@mohar/domain/india/dates';
import { type Intake, packageNeededBy } from '@mohar/domain/intake/intake';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import type { Right } from '@mohar/domain/rights/names';
import { findMatter } from '@mohar/server/src/matters/find-matter';
import type { Person } from './client';
import { sampleDesign, uploadViews } from './designs';
import { upload } from './documents';
import { sampleCopyright, samplePatent, sampleTrademark } from './intakes';
import { buy } from './orders';
import type { TestServer } from './server';

export interface MatterOptions {
  owner?: Person;
  expert?: Person;
  /** A patent has a complete specification unless `intake` says otherwise. */
  type?: Right;
  /** Changes to the sample intake. */
  intake?: object;
  applicationNo?: string;
}

const NUMBERS = {
  trademark: (nth: number) => ({ applicationNo: `${5123456 + nth}`, registrationNo: undefined }),
  copyright: (nth: number) => ({
    applicationNo: `${12345 + nth}/2027-CO/L`,
    registrationNo: `L-${123456 + nth}/2027`,
  }),
  patent: (nth: number) => ({ applicationNo: `${202741012345 + nth}`, registrationNo: `${412345 + nth}` }),
  design: (nth: number) => ({ applicationNo: `${412345 + nth}-001`, registrationNo: undefined }),
};

// Starts well past the numbers that tests type for themselves.
let filings = 2000;

const TITLES = { trademark: 'markText', copyright: 'title', patent: 'title', design: 'article' };

const samplesMade = new Map<string, number>();

/** An owner cannot pay for one thing twice, so each sample after their first has a title of its own. */
function freshTitle(owner: Person, type: Right) {
  const earlier = samplesMade.get(owner.id + type) ?? 0;
  samplesMade.set(owner.id + type, earlier + 1);
  return earlier > 0 && { [TITLES[type]]: `Sample ${earlier + 1}` };
}

async function sampleIntake(owner: Person, type: Right, given: object = {}): Promise<Intake> {
  const changes: object = TITLES[type] in given ? given : { ...freshTitle(owner, type), ...given };
  if (type === 'copyright') return sampleCopyright((await upload(owner)).id, changes);
  if (type === 'design') return sampleDesign({ ...(await uploadViews(owner)), ...changes });
  return type === 'patent'
    ? samplePatent({ specification: 'complete', ...changes })
    : sampleTrademark(changes);
}

/** A `submitted` matter. People who are not given are made. */
export async function paidMatter(server: TestServer, options: MatterOptions = {}) {
  const owner = options.owner ?? (await server.applicant());
  const intake = await sampleIntake(owner, options.type ?? 'trademark', options.intake);
  const { variant, feeTier } = packageNeededBy(intake);
  const { id: orderId, matterId } = await buy(server, owner, { grants: 'filing', variant, feeTier }, intake);
  const params = { matterId };
  /** Matter detail as it is now. */
  const read = (viewer = owner) => viewer.call(overviewApi.matter, { params });
  const { id, threadId } = await findMatter(server.beginWork(), matterId);
  return { id, threadId, orderId, params, owner, read };
}

/** An `in_review` matter. */
export async function assignedMatter(server: TestServer, options: MatterOptions = {}) {
  const matter = await paidMatter(server, options);
  const { params } = matter;
  const expert = options.expert ?? (await server.expert());
  const admin = await server.admin();
  await admin.call(mattersApi.assign, { params, body: { expertId: expert.id } });
  const move = (to: string, details = {}) =>
    expert.call(mattersApi.move, { params, body: { to, ...details } });
  return { ...matter, expert, admin, move };
}

/** Filed at the clock's time. */
export async function filedMatter(server: TestServer, options: MatterOptions = {}) {
  const matter = await assignedMatter(server, options);
  const numbers = NUMBERS[options.type ?? 'trademark'](filings++);
  const applicationNo = options.applicationNo ?? numbers.applicationNo;
  await matter.move('filed', { applicationNo });
  return { ...matter, applicationNo, registrationNo: numbers.registrationNo ?? applicationNo };
}

/** Filed and registered at the clock's time. */
export async function registeredMatter(server: TestServer, options: MatterOptions = {}) {
  const matter = await filedMatter(server, options);
  await matter.move('registered', {
    registrationNo: matter.registrationNo,
    registeredOn: dayInIndia(server.clock.now()),
  });
  return matter;
}
