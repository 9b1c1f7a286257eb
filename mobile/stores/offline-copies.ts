import { formEndpoints, profileEndpoints, type Endpoint, type FormRow } from '@hr-approval/core';

import { callApi, type ApiInput } from '@/lib/api';

import { cacheKey, isWatched, loadEntry, peekResource, useCacheStore } from './cache-store';
import { useConnectionStore } from './connection-store';

const offlineLists = [{ query: { inbox: '1' } }, { query: { mine: '1' } }] as const;
/** Lets what is on screen load first. */
const pauseMs = 400;

/** What a screen shows is refreshed by that screen. */
async function loadUnlessShown<E extends Endpoint>(endpoint: E, input: ApiInput<E>): Promise<void> {
  const key = cacheKey(endpoint, input);
  if (!isWatched(key)) await loadEntry(key, async () => ({ data: await callApi(endpoint, input) }));
}

export function loadOfflineLists(): void {
  for (const input of offlineLists) void loadUnlessShown(formEndpoints.list, input);
}

/** What New form needs in order to work offline. */
export function loadEditorFacts(): void {
  void loadUnlessShown(formEndpoints.formTypes, {});
  void loadUnlessShown(profileEndpoints.calendar, {});
}

const lacksCopy = ({ id, version }: FormRow): boolean =>
  (peekResource(formEndpoints.get, { params: { id } })?.version ?? -1) < version;

/** Fetches the forms on the first page of Inbox and My forms, one at a time, so that they open offline. */
export function keepFormsAhead(): () => void {
  const firstPages = () => offlineLists.map((input) => peekResource(formEndpoints.list, input));
  let seen: ReturnType<typeof firstPages> = [];
  let run = 0;

  async function fetchMissing(thisRun: number): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, pauseMs));
    for (const row of seen.flatMap((page) => page?.items ?? [])) {
      if (thisRun !== run || !useConnectionStore.getState().online) return;
      if (lacksCopy(row)) await loadUnlessShown(formEndpoints.get, { params: { id: row.id } });
    }
  }

  const unsubscribe = useCacheStore.subscribe(() => {
    const pages = firstPages();
    if (pages.every((page, index) => page === seen[index])) return;
    seen = pages;
    void fetchMissing(++run);
  });
  return () => {
    unsubscribe();
    run++;
  };
}
