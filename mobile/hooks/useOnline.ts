import { online } from '@/lib/api/connectivity';
import { useStore } from '@/lib/store';

export function useOnline(): boolean {
  return useStore(online);
}
