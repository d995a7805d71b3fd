import type { InferType } from 'yup';
import { line, shape } from '../contract/fields';
import { askedWhen, labelledChoice } from '../intake/fields';
import { phrase, type Phrase } from '../wording/phrase';

/** What an expert checks before filing a patent, each with its section of the Patents Act, 1970. */
export const PATENT_CHECKS = {
  novelty: {
    title: phrase('paperwork.check.novelty'),
    hint: phrase('paperwork.check.novelty.hint'),
    section: '2(1)(j)',
  },
  inventiveStep: {
    title: phrase('paperwork.check.inventiveStep'),
    hint: phrase('paperwork.check.inventiveStep.hint'),
    section: '2(1)(ja)',
  },
  industrialUse: {
    title: phrase('paperwork.check.industrialUse'),
    hint: phrase('paperwork.check.industrialUse.hint'),
    section: '2(1)(ac)',
  },
  subjectMatter: {
    title: phrase('paperwork.check.subjectMatter'),
    hint: phrase('paperwork.check.subjectMatter.hint'),
    section: '3',
  },
  disclosure: {
    title: phrase('paperwork.check.disclosure'),
    hint: phrase('paperwork.check.disclosure.hint'),
    section: '31',
  },
  description: {
    title: phrase('paperwork.check.description'),
    hint: phrase('paperwork.check.description.hint'),
    section: '10',
  },
  rightToApply: {
    title: phrase('paperwork.check.rightToApply'),
    hint: phrase('paperwork.check.rightToApply.hint'),
    section: '6',
  },
} as const;
export type PatentCheck = keyof typeof PATENT_CHECKS;
export const PATENT_CHECK_KEYS = Object.keys(PATENT_CHECKS) as PatentCheck[];

export const VERDICTS = {
  met: phrase('paperwork.verdict.met'),
  concern: phrase('paperwork.verdict.concern'),
  unchecked: phrase('paperwork.verdict.unchecked'),
} as const;
export type Verdict = keyof typeof VERDICTS;

const finding = shape({
  verdict: labelledChoice(VERDICTS, phrase('paperwork.verdict.missing')).default('unchecked'),
  note: askedWhen(
    'verdict',
    (verdict) => verdict === 'concern',
    line(phrase('paperwork.verdict.note.missing'), 500),
  ),
});

export const patentFindings = shape(
  Object.fromEntries(PATENT_CHECK_KEYS.map((check) => [check, finding])) as Record<
    PatentCheck,
    typeof finding
  >,
);
export type PatentFindings = InferType<typeof patentFindings>;

export function summariseFindings(findings: PatentFindings): Phrase {
  const count = (verdict: Verdict): number =>
    PATENT_CHECK_KEYS.filter((check) => findings[check].verdict === verdict).length;
  return phrase('paperwork.findings', {
    met: count('met'),
    all: PATENT_CHECK_KEYS.length,
    concerns: count('concern'),
  });
}
