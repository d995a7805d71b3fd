import { type Right, RIGHT_NAMES } from '@mohar/domain/rights/names';
import { findNumbers } from './find-numbers';
import { cue, gist, type PaperText } from './paper-text';

export function judgeRight(paper: PaperText): Right {
  const words = gist(paper.text);
  const isOfMarks = cue('trade marks? (?:act|registry)').test(words);
  if (findNumbers(paper, 'copyright').length > 0 && !isOfMarks) return 'copyright';
  // Every letterhead names the Controller General of Patents, Designs and Trade Marks.
  const isPatent = cue(
    'patents? (?:act|office|rules|certificate|application|no)',
    'first examination report',
    'application (?:no|number) 20\\d{10}',
  ).test(words);
  if (isPatent && findNumbers(paper, 'patent').length > 0) return 'patent';
  const isUnderItsAct = (right: Right): boolean =>
    cue(`${right}s? (?:act|rules)`).test(words) && findNumbers(paper, right).length > 0;
  return (!isOfMarks && RIGHT_NAMES.find(isUnderItsAct)) || 'trademark';
}
