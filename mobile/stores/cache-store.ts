import type { Endpoint, EndpointResult, Page } from '@hr-approval/core';
import { create } from 'zustand';

import { endpointPath, type ApiInput } from '@/lib/api';
import { asFailure, type ApiFailure } from '@/lib/api-failure';

export interface CacheEntry {
  /** The resource, or a list's first page. */
  data?: unknown;
  /** A list's later pages, which are never stored on the phone. */
  more?: Page<unknown>[];
  error?: ApiFailure;
}

export type CacheLoader = (current: CacheEntry) => Promise<CacheEntry>;

const maxEntries = 400;

/** Everything read from the server, by path and query, least recently written first. */
export const useCacheStore = create<{ entries: Record<string, CacheEntry> }>(() => ({ entries: {} }));

/** What mounted screens are showing, and how to load each again. */
const watchers = new Map<string, Set<CacheLoader>>();
/** The read in flight for each key. A read that is no longer listed here has been overtaken, and is dropped. */
const reads = new Map<string, { done: Promise<void>; next?: Promise<void>; nextLoad?: CacheLoader }>();

export function cacheKey<E extends Endpoint>(endpoint: E, input: ApiInput<E>): string {
  const path = endpointPath(endpoint, input);
  return endpoint.method === 'GET' ? path : `${endpoint.method} ${path} ${JSON.stringify(input)}`;
}

export function isWatched(key: string): boolean {
  return watchers.has(key);
}

function storeEntry(key: string, entry: CacheEntry): void {
  const { [key]: _replaced, ...entries } = useCacheStore.getState().entries;
  const keys = Object.keys(entries);
  const spare = keys.filter((other) => !isWatched(other));
  for (const oldest of spare.slice(0, Math.max(0, keys.length + 1 - maxEntries))) delete entries[oldest];
  useCacheStore.setState({ entries: { ...entries, [key]: entry } });
}

/**
 * Reads into `key`. If a read is in flight, its answer may already be old, so one more follows it.
 * A read that only extends a list never takes the place of one that replaces it.
 */
export function loadEntry(key: string, load: CacheLoader, effect: 'replaces' | 'extends' = 'replaces'): Promise<void> {
  const running = reads.get(key);
  if (running) {
    if (effect === 'replaces' || !running.nextLoad) running.nextLoad = load;
    running.next ??= running.done.then(() => (isWatched(key) ? loadEntry(key, running.nextLoad ?? load) : undefined));
    return running.next;
  }

  const current = useCacheStore.getState().entries[key] ?? {};
  const settle = (entry: CacheEntry): void => {
    if (reads.get(key) !== read) return;
    reads.delete(key);
    storeEntry(key, entry);
  };
  const read = {
    done: load(current).then(settle, (cause: unknown) => {
      const error = asFailure(cause);
      const noLongerTheirs = error.code === 'not_found' || error.code === 'not_allowed';
      settle(noLongerTheirs ? { error } : { ...current, error });
    }),
  };
  reads.set(key, read);
  return read.done;
}

/** Loads `key` now and at every `refreshMounted`, until the returned function is called. */
export function watchEntry(key: string, load: CacheLoader): () => void {
  const loaders = watchers.get(key) ?? new Set();
  const joinsRead = loaders.size > 0 && reads.has(key);
  if (!loaders.size) forgetLastVisit(key);
  watchers.set(key, loaders.add(load));
  if (!joinsRead) void loadEntry(key, load);
  return () => {
    loaders.delete(load);
    if (!loaders.size) watchers.delete(key);
  };
}

function forgetLastVisit(key: string): void {
  const entry = useCacheStore.getState().entries[key];
  if (entry?.more || entry?.error) storeEntry(key, { data: entry.data });
}

/** Loads again whatever any mounted screen shows. Other entries are loaded again when they are next shown. */
export async function refreshMounted(): Promise<void> {
  await Promise.all([...watchers].map(([key, [load]]) => load && loadEntry(key, load)));
}

/** Puts a write's result where readers of `endpoint` find it. */
export function putResource<E extends Endpoint>(endpoint: E, input: ApiInput<E>, data: EndpointResult<E>): void {
  const key = cacheKey(endpoint, input);
  reads.delete(key);
  storeEntry(key, { data });
}

export function peekResource<E extends Endpoint>(endpoint: E, input: ApiInput<E>): EndpointResult<E> | undefined {
  return useCacheStore.getState().entries[cacheKey(endpoint, input)]?.data as EndpointResult<E> | undefined;
}

/** Starts again from `entries`. Reads in flight belong to whoever was signed in before, and are dropped. */
export function resetCache(entries: Record<string, CacheEntry>): void {
  reads.clear();
  useCacheStore.setState({ entries });
}
