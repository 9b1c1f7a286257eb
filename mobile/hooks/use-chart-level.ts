import type { Endpoint, EndpointResult } from '@hr-approval/core';
import { useMemo } from 'react';

import type { ApiInput } from '@/lib/api';

import { usePagedList, type ItemOf, type PagedItems } from './use-paged-list';

type ChartNode<E extends Endpoint> = ItemOf<E> & { id: string };

interface ChartLevel<E extends Endpoint> {
  level: EndpointResult<E> | undefined;
  list: PagedItems<ItemOf<E>>;
  /** Whether a row belongs to the level below. */
  isNested(node: ItemOf<E>): boolean;
}

/** One level of a chart. Most charts have a single node on top, which comes with the level below it. */
export function useChartLevel<E extends Endpoint>(
  endpoint: E,
  openId: string | undefined,
  inputFor: (parentId: string | undefined) => ApiInput<E>,
): ChartLevel<E> {
  const open = usePagedList(endpoint, inputFor(openId));
  const root = openId === undefined && open.items.length === 1 ? (open.items[0] as ChartNode<E>) : null;
  const below = usePagedList(endpoint, root && inputFor(root.id));
  const items = useMemo(() => [...open.items, ...below.items], [open.items, below.items]);
  const refresh = async (): Promise<void> => void (await Promise.all([open.refresh(), below.refresh()]));
  return {
    level: open.firstPage,
    list: root ? { ...below, items, error: open.error ?? below.error, refresh } : open,
    isNested: (node) => root !== null && node !== root,
  };
}
