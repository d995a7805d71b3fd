import { MAX_TERMS_BYTES } from '@mohar/domain/classes/contract';
import { niceClassField } from '@mohar/domain/intake/trademark';
import { readTable } from '../tables/read-table';
import { unreadableTable } from '../tables/table-refusals';
import type { ClassTerm } from '@mohar/domain/classes/class-term';

const MAX_TERM_LENGTH = 1000;

const LAYOUT = {
  columns: {
    niceClass: { headers: ['class', 'class no', 'class number', 'nice class', 'cl'] },
    text: {
      headers: [
        'term',
        'terms',
        'indication',
        'goods and services',
        'en goods and services',
        'description',
        'goods',
        'heading',
      ],
    },
  },
  maxRows: 30_000,
  maxBytes: MAX_TERMS_BYTES,
} as const;

/** A row of WIPO's list, whose text is already fit for an application. */
export type ListedTerm = Omit<ClassTerm, 'wording'>;

export default async function readTermsTable(file: Uint8Array): Promise<ListedTerm[]> {
  const terms = new Map<string, ListedTerm>();
  for (const { line, cells } of await readTable(file, LAYOUT)) {
    const typedClass = cells.niceClass.normalize('NFKC').replace(/^class/i, '');
    if (!niceClassField.isValidSync(typedClass)) {
      throw unreadableTable(`Line ${line}: the class must be 1–45, not “${cells.niceClass.slice(0, 40)}”.`);
    }
    const text = cells.text.replace(/\s+/g, ' ');
    if (text === '' || text.length > MAX_TERM_LENGTH) {
      throw unreadableTable(`Line ${line}: give a term of 1 to ${MAX_TERM_LENGTH} characters.`);
    }
    const niceClass = niceClassField.cast(typedClass);
    terms.set(`${niceClass} ${text}`, { niceClass, text });
  }
  if (terms.size === 0) throw unreadableTable('There are no terms below the header.');
  return [...terms.values()];
}
