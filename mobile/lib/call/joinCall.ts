import { navigate } from '../navigation/navigate';
import { createStore } from '../store';

/** The call whose screen should go straight into the room. Not a link's parameter: no link may turn a camera on. */
export const callToJoin = createStore<string | null>(null);

export function joinCall(consultationId: string): void {
  callToJoin.set(consultationId);
  navigate('Call', { consultationId });
}
