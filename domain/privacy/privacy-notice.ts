import { DAYS_TO_CANCEL } from './deletion';
import { howToComplain, type LegalDocument } from './legal-document';
import { phrase } from '../wording/phrase';

export const PRIVACY_NOTICE: LegalDocument = {
  title: phrase('privacy.title'),
  inBrief: phrase('privacy.inBrief'),
  sections: (operator) => [
    {
      heading: phrase('privacy.holder'),
      text: phrase('privacy.holder.text', { name: operator.name, address: operator.address }),
    },
    {
      heading: phrase('privacy.held'),
      points: [
        phrase('privacy.held.profile'),
        phrase('privacy.held.filings'),
        phrase('privacy.held.documents'),
        phrase('privacy.held.chats'),
        phrase('privacy.held.orders'),
        phrase('privacy.held.devices'),
        phrase('privacy.held.network'),
      ],
    },
    {
      heading: phrase('privacy.seen'),
      points: [
        phrase('privacy.seen.expert'),
        phrase('privacy.seen.staff'),
        phrase('privacy.seen.offices'),
        phrase('privacy.seen.providers'),
        phrase('privacy.seen.courts'),
      ],
    },
    {
      heading: phrase('privacy.protected'),
      text: phrase('privacy.protected.text'),
    },
    {
      heading: phrase('privacy.kept'),
      text: phrase('privacy.kept.text', { days: DAYS_TO_CANCEL }),
    },
    {
      heading: phrase('privacy.rights'),
      points: [
        phrase('privacy.rights.see'),
        phrase('privacy.rights.correct'),
        phrase('privacy.rights.erase'),
        phrase('privacy.rights.choose'),
        phrase('privacy.rights.nominate'),
      ],
    },
    {
      heading: phrase('privacy.children'),
      text: phrase('privacy.children.text'),
    },
    {
      heading: phrase('privacy.complaints'),
      text: phrase('privacy.complaints.text', { contact: howToComplain(operator) }),
    },
  ],
};
