import { isolated } from '../platform/isolated';
import type task from './describe-logo.task';

/** A picture's parts, packed for `unpackShape`. */
export const describeLogo = isolated<typeof task>(import.meta.url, 'describe-logo');
