import { goBack, replace } from '../navigation/navigate';
import { openScreens } from '../navigation/position';

/** Goes back to the list, or opens it in this screen's place when a link led here. */
export function returnToList(list: 'Renewals' | 'Clients'): void {
  if (openScreens.get().at(-2) === list) goBack();
  else replace(list);
}
