import { isolated } from '../platform/isolated';
import type fillWorkbook from './fill-workbook.task';

/** An XLSX file of one sheet, in which text stays text. */
export const writeWorkbook = isolated<typeof fillWorkbook>(import.meta.url, 'fill-workbook');
