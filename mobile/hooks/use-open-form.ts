import { formEndpoints, type FormRow, type FormView, type Page } from '@hr-approval/core';
import { useState } from 'react';

import { newsSince, type FormNews, type KnownForm } from '@/lib/form-news';
import { peekResource, putResource, useCacheStore } from '@/stores/cache-store';

import { useMe } from './use-me';
import { useResource, type Resource } from './use-resource';

export interface OpenForm extends Pick<Resource<FormView>, 'error' | 'refresh'> {
  /** The newest that is known, which at first may be only a list row. It is kept when the form is `gone`. */
  form: KnownForm | undefined;
  view: FormView | undefined;
  /** The person may no longer read it. */
  gone: boolean;
  /** What others did that the person has not dismissed yet. */
  news: FormNews | null;
  newsAfter(version: number): FormNews | null;
  dismissNews(): void;
  /** A write from this version is on its way, so its effect is not news. Null once it is known to have failed. */
  expectOwnWrite(version: number | null): void;
  showOwnWrite(result: FormView): void;
}

function newestCachedRow(id: string): FormRow | undefined {
  return Object.entries(useCacheStore.getState().entries)
    .filter(([key]) => key.startsWith(`${formEndpoints.list.path}?`))
    .flatMap(([, { data, more = [] }]) => (data ? [data, ...more] : []) as Page<FormRow>[])
    .flatMap((page) => page.items.filter((row) => row.id === id))
    .sort((a, b) => b.version - a.version)[0];
}

/** One form that a person is looking at, and what happens to it meanwhile. `id` must not change. */
export function useOpenForm(id: string, tapped?: FormRow): OpenForm {
  const readerId = useMe().id;
  const input = { params: { id } };
  const { data, error, refresh } = useResource(formEndpoints.get, input);
  const [opening] = useState(() => {
    const row = tapped ?? newestCachedRow(id);
    const cacheIsOlder = row && (!data || data.version < row.version);
    return { cached: data, cacheIsOlder, form: tapped ?? (cacheIsOlder ? row : data) };
  });
  const [known, setKnown] = useState<KnownForm | undefined>(opening.form);
  const [seen, setSeen] = useState<number | null>(null);
  const [sentFrom, setSentFrom] = useState<number | null>(null);

  const fresh = data !== opening.cached;
  const view = fresh || !opening.cacheIsOlder ? data : undefined;
  if (view && view !== known) setKnown(view);
  const form = view ?? known;

  // Catching up as the form opens is news only to someone who may have been about to decide on what they first saw.
  if (seen === null && form && (fresh || error)) {
    const first = opening.form ?? form;
    const misled =
      view && first.allowedActions.includes('approve') && newsSince(view, first.version, readerId, () => true);
    setSeen(misled ? first.version : form.version);
  }

  const newsAfter = (version: number): FormNews | null =>
    view ? newsSince(view, version, readerId, (written) => written - 1 === sentFrom) : null;

  return {
    form,
    view,
    error,
    refresh,
    gone: error?.code === 'not_found',
    news: seen === null ? null : newsAfter(seen),
    newsAfter,
    dismissNews: () => setSeen(form?.version ?? null),
    expectOwnWrite: setSentFrom,
    showOwnWrite(result) {
      setSeen(result.version);
      // A repeated write answers with its first result, which may be older than what has been read since.
      const cachedVersion = peekResource(formEndpoints.get, input)?.version ?? 0;
      if (result.version >= cachedVersion) putResource(formEndpoints.get, input, result);
    },
  };
}
