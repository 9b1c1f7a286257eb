import AsyncStorage from '@react-native-async-storage/async-storage';

import { isWatched, resetCache, useCacheStore, type CacheEntry } from './cache-store';

const keyPrefix = 'cache:';
/** Android cannot read back a value of more than 2 MB. */
const maxStoredCharacters = 900_000;
const saveDelayMs = 250;

let stopSaving = (): void => {};

const isSearchOrPreview = (key: string): boolean => !key.startsWith('/') || /[?&]q=/.test(key);

const texts = new WeakMap<CacheEntry, string>();

/** One entry changes at a time, so the text of the others is kept. */
function textOf(entry: CacheEntry): string {
  if (!texts.has(entry)) texts.set(entry, JSON.stringify({ data: entry.data }));
  return texts.get(entry)!;
}

/** What is on screen comes first, then the most recent, for as long as there is room. */
function serialise(entries: Record<string, CacheEntry>): string {
  const newestFirst = Object.keys(entries).reverse();
  const kept: string[] = [];
  let room = maxStoredCharacters;
  for (const key of [...newestFirst.filter(isWatched), ...newestFirst.filter((other) => !isWatched(other))]) {
    const entry = entries[key];
    if (entry?.data === undefined || isSearchOrPreview(key)) continue;
    const member = `${JSON.stringify(key)}:${textOf(entry)}`;
    if (member.length > room) continue;
    room -= member.length;
    kept.push(member);
  }
  return `{${kept.reverse().join(',')}}`;
}

function onlyLaterPagesDiffer(entries: Record<string, CacheEntry>, before: Record<string, CacheEntry>): boolean {
  return Object.keys({ ...before, ...entries }).every((key) => entries[key]?.data === before[key]?.data);
}

/** Loads one person's cache, and saves it as it changes. A cache that cannot be read or saved is only slower. */
export async function openCache(owner: string): Promise<void> {
  stopSaving();
  const storageKey = keyPrefix + owner;
  resetCache(
    await AsyncStorage.getItem(storageKey)
      .then((stored) => JSON.parse(stored ?? '{}'))
      .catch(() => ({})),
  );

  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = useCacheStore.subscribe(({ entries }, before) => {
    if (onlyLaterPagesDiffer(entries, before.entries)) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      AsyncStorage.setItem(storageKey, serialise(useCacheStore.getState().entries)).catch(() => {});
    }, saveDelayMs);
  });
  stopSaving = () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Leaves nothing that anyone read from the server on this phone. */
export async function eraseCaches(): Promise<void> {
  stopSaving();
  resetCache({});
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}
