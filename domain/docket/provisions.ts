import { listed } from '../wording/compose';
import { phrase, type Phrase } from '../wording/phrase';

type Law = 'trademark' | 'patent' | 'copyright' | 'design' | 'intermediaries' | 'paris' | 'pct';

const BETWEEN_PARTS = /, (?=[a-z]+\.)/;

/** Sections, rules or articles, given as lawyers shorten them: "s.4(a), (c)" or "r.12, r.14". */
export function citeParts(parts: string): Phrase {
  return listed(
    parts.split(BETWEEN_PARTS).map((part) => {
      const [unit = '', number = ''] = part.split('.');
      return phrase('provisions.part', { unit, number });
    }),
    'commas',
  );
}

/** Such as "Patents Act s.11B, Rules r.24B(1)", from the parts "s.11B, r.24B(1)". */
export function cite(name: Law, parts: string): Phrase {
  const law = phrase(`provisions.law.${name}`);
  const [sections, rules] = ['s.', 'r.'].map((unit) => {
    const ofUnit = parts.split(BETWEEN_PARTS).filter((part) => part.startsWith(unit));
    return ofUnit.length > 0 && citeParts(ofUnit.join(', '));
  });
  if (sections && rules) return phrase('provisions.actAndRules', { law, sections, rules });
  if (sections) return phrase('provisions.act', { law, sections });
  return rules
    ? phrase('provisions.rules', { law, rules })
    : phrase('provisions.treaty', { law, articles: citeParts(parts) });
}
