import { counted } from '../wording/counted';
import type { InferType } from 'yup';
import { line, shape } from '../contract/fields';
import { askedWhen, labelledChoice } from '../intake/fields';

/** What an expert checks before filing a patent, each with its section of the Patents Act, 1970. */
export const PATENT_CHECKS = {
  novelty: { title: 'It is new', hint: 'Nothing published or in use shows it', section: '2(1)(j)' },
  inventiveStep: {
    title: 'It is not obvious',
    hint: 'It is a real advance in its field',
    section: '2(1)(ja)',
  },
  industrialUse: { title: 'It can be made or used', hint: 'It works in an industry', section: '2(1)(ac)' },
  subjectMatter: {
    title: 'It is not excluded',
    hint: 'Not a business method, algorithm or software as such',
    section: '3',
  },
  disclosure: {
    title: 'No harmful disclosure',
    hint: 'It was kept private, or an exception applies',
    section: '31',
  },
  description: { title: 'It is fully described', hint: 'A skilled reader could carry it out', section: '10' },
  rightToApply: {
    title: 'The owner may apply',
    hint: "As inventor or the inventors' assignee",
    section: '6',
  },
} as const;
export type PatentCheck = keyof typeof PATENT_CHECKS;
export const PATENT_CHECK_KEYS = Object.keys(PATENT_CHECKS) as PatentCheck[];

export const VERDICTS = { met: 'Met', concern: 'Concern', unchecked: 'Not checked' } as const;
export type Verdict = keyof typeof VERDICTS;

const finding = shape({
  verdict: labelledChoice(VERDICTS, 'Choose a finding').default('unchecked'),
  note: askedWhen('verdict', (verdict) => verdict === 'concern', line('Say what the concern is', 500)),
});

export const patentFindings = shape(
  Object.fromEntries(PATENT_CHECK_KEYS.map((check) => [check, finding])) as Record<
    PatentCheck,
    typeof finding
  >,
);
export type PatentFindings = InferType<typeof patentFindings>;

export function summariseFindings(findings: PatentFindings): string {
  const count = (verdict: Verdict): number =>
    PATENT_CHECK_KEYS.filter((check) => findings[check].verdict === verdict).length;
  const concerns = count('concern');
  const met = `${count('met')} of ${PATENT_CHECK_KEYS.length} requirements met`;
  return concerns === 0 ? met : `${met}, ${counted(concerns, 'concern')}`;
}
