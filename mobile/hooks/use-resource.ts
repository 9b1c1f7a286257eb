import type { Endpoint, EndpointResult } from '@hr-approval/core';

import { callApi, type ApiInput } from '@/lib/api';
import type { ApiFailure } from '@/lib/api-failure';
import { cacheKey, loadEntry, type CacheLoader } from '@/stores/cache-store';

import { useCacheEntry } from './use-cache-entry';

export interface Resource<T> {
  /** The newest that is known. It changes under the screen, so an editor keeps the version that it started from. */
  data: T | undefined;
  /** Why the last read failed. Cached `data` stays, unless the person may no longer read it. */
  error: ApiFailure | undefined;
  /** There is neither data nor an error yet. */
  loading: boolean;
  refresh(): Promise<void>;
}

/** Reads any endpoint that changes nothing, previews included. A null `input` reads nothing. */
export function useResource<E extends Endpoint>(endpoint: E, input: ApiInput<E> | null): Resource<EndpointResult<E>> {
  const key = input && cacheKey(endpoint, input);
  const load: CacheLoader = async () => ({ data: input && (await callApi(endpoint, input)) });
  const entry = useCacheEntry(key, load);
  return {
    data: entry?.data as EndpointResult<E> | undefined,
    error: entry?.error,
    loading: key !== null && entry?.data === undefined && !entry?.error,
    refresh: async () => (key === null ? undefined : loadEntry(key, load)),
  };
}
