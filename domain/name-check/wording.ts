import { nameClasses } from '../classes/nice-classes';
import type { SimilarMark } from './report';
import { phrase, type Phrase, say } from '../wording/phrase';

export const OFFICIAL_SEARCH_URL = 'https://tmrsearch.ipindia.gov.in/tmrpublicsearch/';

export function whyNotSearched(recordsLoaded: number): Phrase {
  return recordsLoaded === 0 ? phrase('names.risk.nothingLoaded') : phrase('names.risk.nothingToCompare');
}

export function describeApplication({ applicationNo, classes, filedOn }: SimilarMark): string {
  return [
    nameClasses(classes),
    say('common.number', { number: applicationNo }),
    filedOn && say('names.mark.filed', { day: filedOn }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function factsOfMark({
  proprietor,
  status,
  journalNo,
  goods,
  corrigenda,
}: SimilarMark): { label: string; value: string | null; wide?: boolean }[] {
  return [
    { label: say('names.mark.owner'), value: proprietor },
    {
      label: say('names.mark.status'),
      value:
        status ?? (journalNo ? say('names.mark.advertised', { journalNo }) : say('names.mark.statusUnknown')),
    },
    { label: say('names.mark.goods'), value: goods, wide: true },
    { label: say('names.mark.correction'), value: corrigenda, wide: true },
  ];
}
