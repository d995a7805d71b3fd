import { isolated } from '../platform/isolated';
import type drawPdf from './draw-pdf.task';

/** An A4 document with numbered pages. */
export const renderPdf = isolated<typeof drawPdf>(import.meta.url, 'draw-pdf');
