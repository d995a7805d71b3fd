import { dayInIndia } from '@mohar/domain/india/dates';
import { type Intake, type IntakeType } from '@mohar/domain/intake/intake';
import { packageNeededBy } from '@mohar/domain/intake/needed-package';
import { mattersApi } from '@mohar/domain/matters/contract';
import { overviewApi } from '@mohar/domain/overview/contract';
import type { Person } from './client';
import { upload } from './documents';
import { sampleCopyright, samplePatent, sampleTrademark } from './intakes';
import { buy } from './orders';
import type { TestServer } from './server';

export interface MatterOptions {
  owner?: Person;
  expert?: Person;
  /** A patent has a complete specification unless `intake` says otherwise. */
  type?: IntakeType;
  /** Changes to the sample intake. */
  intake?: object;
  applicationNo?: string;
}

const NUMBERS = {
  trademark: { applicationNo: '5123456', registrationNo: undefined },
  copyright: { applicationNo: '12345/2027-CO/L', registrationNo: 'L-123456/2027' },
  patent: { applicationNo: '202741012345', registrationNo: '412345' },
};

async function sampleIntake(owner: Person, type: IntakeType, changes?: object): Promise<Intake> {
  if (type === 'copyright') return sampleCopyright((await upload(owner)).id, changes);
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
  const { id, threadId } = await read();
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
  const applicationNo = options.applicationNo ?? NUMBERS[options.type ?? 'trademark'].applicationNo;
  await matter.move('filed', { applicationNo });
  return { ...matter, applicationNo };
}

/** Filed and registered at the clock's time. */
export async function registeredMatter(server: TestServer, options: MatterOptions = {}) {
  const matter = await filedMatter(server, options);
  await matter.move('registered', {
    registrationNo: NUMBERS[options.type ?? 'trademark'].registrationNo ?? matter.applicationNo,
    registeredOn: dayInIndia(server.clock.now()),
  });
  return matter;
}
