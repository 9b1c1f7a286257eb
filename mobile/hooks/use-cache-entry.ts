import { useEffect, useEffectEvent } from 'react';

import { useCacheStore, watchEntry, type CacheEntry, type CacheLoader } from '@/stores/cache-store';

/** Shows what is cached under `key` at once, and loads it behind. A null key loads nothing. */
export function useCacheEntry(key: string | null, load: CacheLoader): CacheEntry | undefined {
  const watch = useEffectEvent((watched: string) => watchEntry(watched, (current) => load(current)));
  useEffect(() => (key === null ? undefined : watch(key)), [key]);
  return useCacheStore((state) => (key === null ? undefined : state.entries[key]));
}
