import { isolated } from '../platform/isolated';
import type task from './fit-for-print.task';

/** An upright JPEG of a size for paper, without the camera's notes of place and time. */
export const fitForPrint = isolated<typeof task>(import.meta.url, 'fit-for-print');
