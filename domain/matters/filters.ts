import type { MatterFilters, MatterSummary } from './contract';
import { searchedNumber } from './numbers';
import { isUnderWay } from './status';
import { soundsLike } from '../similarity/title-sounds';

/** The list's filters, for a device that is offline. A test holds the server's query to the same answers. */
export function matterFits(matter: MatterSummary, { type, status, search }: MatterFilters): boolean {
  const text = [matter.title, matter.applicationNo, matter.registrationNo].join(' ');
  return (
    (!type || matter.type === type) &&
    (!status || (status === 'active' ? isUnderWay(matter) : matter.status === status)) &&
    (!search ||
      text.toLowerCase().includes(search.toLowerCase()) ||
      text.includes(searchedNumber(search)) ||
      soundsLike(matter.title, search))
  );
}
