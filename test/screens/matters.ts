import { type HomeOverview, type MatterDetail, overviewApi } from '@mohar/domain/overview/contract';
import { completeReply } from './replies';

/** A trademark in review. */
export function sampleMatter(changes: Partial<MatterDetail> = {}): MatterDetail {
  return {
    ...completeReply(overviewApi.matter.response, {}),
    id: '00000000-0000-4000-8000-0000000000a1',
    threadId: '00000000-0000-4000-8000-0000000000a2',
    orderId: '00000000-0000-4000-8000-0000000000a3',
    type: 'trademark',
    right: 'trademark',
    kind: 'application',
    title: 'Kaapi Katte',
    niceClass: 30,
    status: 'in_review',
    today: '2027-01-07',
    createdAt: '2027-01-04T05:00:00Z',
    updatedAt: '2027-01-05T05:00:00Z',
    client: {
      id: '00000000-0000-4000-8000-000000000001',
      name: 'Asha Rao',
      businessName: null,
      phone: '+919876543210',
    },
    expert: {
      id: '00000000-0000-4000-8000-000000000002',
      name: 'Meera Iyer',
      credential: 'advocate',
      credentialNo: 'D/1234/2015',
    },
    ...changes,
  };
}

/** A new account's Home. */
export function sampleHome(changes: Partial<HomeOverview> = {}): HomeOverview {
  return completeReply(overviewApi.home.response, changes);
}
