import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** False until what was mounted with the caller has been drawn. Phones load all up front, so do not wait. */
export function useIsPainted(): boolean {
  const [isPainted, setPainted] = useState(Platform.OS !== 'web');
  useEffect(() => {
    const timer = setTimeout(() => setPainted(true), 50);
    return () => clearTimeout(timer);
  }, []);
  return isPainted;
}
