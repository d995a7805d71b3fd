import type { Filing } from '@mohar/domain/paperwork/filing';
import { filingSheetOf } from '@mohar/domain/paperwork/filing-sheet';
import type { Block } from '../../pdf/blocks';
import type { Wording } from './wording';

export function filingSheet(filing: Filing): Wording {
  const { form, sections } = filingSheetOf(filing);
  return {
    title: 'Filing sheet',
    subtitle: `In the order of ${form}`,
    blocks: sections.flatMap(({ title, entries }): Block[] => [
      { kind: 'heading', text: title },
      { kind: 'facts', facts: entries },
    ]),
  };
}
