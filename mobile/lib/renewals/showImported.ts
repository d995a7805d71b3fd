import { resetTo } from '../navigation/navigate';
import { returnToList } from './returnToList';

export function showImported(isStaff: boolean): void {
  if (isStaff) returnToList('Clients');
  else resetTo('Matters');
}
