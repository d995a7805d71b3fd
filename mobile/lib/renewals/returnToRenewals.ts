import { goBack, replace } from '../navigation/navigate';
import { openScreens } from '../navigation/position';

/** Goes back to the list, or opens it in this screen's place when a link led here. */
export function returnToRenewals(): void {
  if (openScreens.get().at(-2) === 'Renewals') goBack();
  else replace('Renewals');
}
