import { conflictsApi } from '@mohar/domain/conflicts/contract';
import { copiesApi } from '@mohar/domain/copies/contract';
import { SIGHTING } from '../../support/copies';
import { applicant } from '../rule';

// Someone else's file is a fault in one field of the form, as a deleted one is.
const AT_THE_FIELD = { refusedWith: 400 };

export const COPY_RULES = [
  applicant(copiesApi.list),
  ...(['matterId', 'watchId', 'alertId'] as const).map((source) =>
    applicant(
      copiesApi.report,
      (facts) => ({
        body: {
          [source]: facts[source],
          right: 'trademark',
          subject: 'Kaapi',
          ...SIGHTING,
          documentIds: [facts.ownLogoId],
        },
      }),
      AT_THE_FIELD,
    ),
  ),
  applicant(copiesApi.get),
  applicant(copiesApi.correct, { body: SIGHTING }),
  applicant(copiesApi.addEvidence, ({ ownLogoId }) => ({ body: { documentIds: [ownLogoId] } }), AT_THE_FIELD),
  applicant(copiesApi.remove),
  applicant(conflictsApi.askAboutCopy),
];
