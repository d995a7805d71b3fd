import { createContext, use } from 'react';

export const PushReachableContext = createContext<boolean | undefined>(undefined);

/** Whether pushes can reach this device. Undefined until that is known. */
export function usePushReachable(): boolean | undefined {
  return use(PushReachableContext);
}
