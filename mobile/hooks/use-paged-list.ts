import type { Endpoint, EndpointResult, Page } from '@hr-approval/core';
import { useMemo, useRef } from 'react';

import { callApi, type ApiInput } from '@/lib/api';
import type { ApiFailure } from '@/lib/api-failure';
import { cacheKey, loadEntry, type CacheEntry, type CacheLoader } from '@/stores/cache-store';

import { useCacheEntry } from './use-cache-entry';

export type ItemOf<E extends Endpoint> = EndpointResult<E> extends Page<infer Item> ? Item : never;

export interface PagedItems<Item> {
  items: Item[];
  error: ApiFailure | undefined;
  /** There is neither a page nor an error yet. */
  loading: boolean;
  /** Where the next page starts, if there is one. */
  nextCursor: string | null;
  hasMore: boolean;
  loadMore(): void;
  /** Starts again from the first page. */
  refresh(): Promise<void>;
}

const usualPage = 50;
const largestPage = 200;

const pagesOf = ({ data, more = [] }: CacheEntry = {}): Page<unknown>[] =>
  data ? [data as Page<unknown>, ...more] : [];
const countItems = (pages: Page<unknown>[]): number => pages.reduce((sum, page) => sum + page.items.length, 0);

/** A row that moved between two reads would otherwise be listed twice. */
function distinctItems(pages: Page<unknown>[]): unknown[] {
  const items = pages.flatMap((page) => page.items) as { id?: unknown }[];
  return [...new Map(items.map((item) => [item.id ?? item, item])).values()];
}

/** Reads a list page by page. `firstPage` has whatever else the reply holds. A null `input` reads nothing. */
export function usePagedList<E extends Endpoint>(
  endpoint: E,
  input: ApiInput<E> | null,
): PagedItems<ItemOf<E>> & { firstPage: EndpointResult<E> | undefined } {
  const key = input && cacheKey(endpoint, input);
  /** How many rows the person has scrolled to, so that a refresh behind the list does not shorten it. */
  const depth = useRef({ key, rows: 0 });

  const readPage = (paging: { cursor?: string; limit?: number }): Promise<Page<unknown>> => {
    const { query } = input as { query?: object };
    return callApi(endpoint, { ...input, query: { ...query, ...paging } } as ApiInput<E>) as Promise<Page<unknown>>;
  };

  const extend = async (pages: Page<unknown>[]): Promise<CacheEntry> => {
    const missing = depth.current.key === key ? depth.current.rows - countItems(pages) : 0;
    const cursor = pages.at(-1)?.nextCursor;
    if (!cursor || missing <= 0) return { data: pages[0], more: pages.slice(1) };
    return extend([...pages, await readPage({ cursor, limit: Math.min(largestPage, missing) })]);
  };
  const reload: CacheLoader = async () => extend([await readPage({})]);

  const entry = useCacheEntry(key, reload);
  const pages = useMemo(() => pagesOf(entry), [entry]);
  const items = useMemo(() => distinctItems(pages), [pages]);
  const nextCursor = pages.at(-1)?.nextCursor ?? null;
  const hasMore = nextCursor !== null;

  return {
    items: items as ItemOf<E>[],
    firstPage: entry?.data as EndpointResult<E> | undefined,
    error: entry?.error,
    loading: key !== null && !pages.length && !entry?.error,
    nextCursor,
    hasMore,
    loadMore() {
      if (key === null || !hasMore) return;
      depth.current = { key, rows: countItems(pages) + usualPage };
      void loadEntry(key, (current) => extend(pagesOf(current)), 'extends');
    },
    async refresh() {
      depth.current = { key, rows: 0 };
      if (key !== null) await loadEntry(key, reload);
    },
  };
}
