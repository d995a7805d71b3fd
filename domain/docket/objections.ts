import type { Track } from '../matters/wording';
import { phrase, say } from '../wording/phrase';
import { citeParts } from './provisions';

/** The grounds on which an examiner objects, each with its provision. */
export const OBJECTIONS = {
  not_distinctive: { track: 'trademark', provision: 's.9(1)(a)' },
  descriptive: { track: 'trademark', provision: 's.9(1)(b)' },
  customary: { track: 'trademark', provision: 's.9(1)(c)' },
  prohibited: { track: 'trademark', provision: 's.9(2)' },
  shape: { track: 'trademark', provision: 's.9(3)' },
  similar_mark: { track: 'trademark', provision: 's.11(1)' },
  well_known_mark: { track: 'trademark', provision: 's.11(2)' },
  specification: { track: 'trademark', provision: 'r.23' },
  not_new: { track: 'patent', provision: 's.2(1)(j)' },
  obvious: { track: 'patent', provision: 's.2(1)(ja)' },
  not_patentable: { track: 'patent', provision: 's.3' },
  unclear: { track: 'patent', provision: 's.10' },
  design_not_new: { track: 'design', provision: 's.4(a), (c)' },
  design_disclosed: { track: 'design', provision: 's.4(b)' },
  not_a_design: { track: 'design', provision: 's.2(d)' },
  design_sheets: { track: 'design', provision: 'r.12, r.14' },
  design_class: { track: 'design', provision: 'r.10, r.11' },
} satisfies Record<string, { track: Track; provision: string }>;

export type Objection = keyof typeof OBJECTIONS;
export const OBJECTION_NAMES = Object.keys(OBJECTIONS) as Objection[];

export function nameObjection(name: Objection): string {
  return say('story.objection.ground', {
    ground: phrase(`details.objection.${name}`),
    provision: citeParts(OBJECTIONS[name].provision),
  });
}
