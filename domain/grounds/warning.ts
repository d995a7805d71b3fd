import type { InferType } from 'yup';
import { shape } from '../contract/fields';
import { reply } from '../contract/reply';
import type { PhrasedIn } from '../wording/worded';

/** A reason for which the Registry may refuse a mark whatever else is on the register. */
export const groundWarning = shape({
  ground: reply.oneOf([
    'descriptive',
    'laudatory',
    'place_name',
    'protected_name',
    'well_known_mark',
    'drug_name',
    'geographical_indication',
    'false_origin',
    'religious',
    'living_person',
    'surname',
    'obscene',
  ]),
  /** `high` is a bar that no evidence of use can cure. */
  severity: reply.oneOf(['medium', 'high']),
  title: reply.text,
  explanation: reply.text,
  /** The words of the mark that raise it. */
  words: reply.list(reply.text),
  provision: reply.text,
  suggestion: reply.text,
});
export type GroundWarning = InferType<typeof groundWarning>;
export type Ground = PhrasedIn<GroundWarning, 'title' | 'explanation' | 'provision' | 'suggestion'>;
