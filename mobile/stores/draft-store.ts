import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { failureWithCode } from '@/lib/api-failure';
import type { Draft } from '@/lib/draft';

interface LocalDrafts {
  owner: string | null;
  /** Those with text that the server does not have yet, by id. */
  drafts: Record<string, Draft>;
}

export const useDraftStore = create<LocalDrafts>(() => ({ owner: null, drafts: {} }));

// One key for each draft, so that two browser tabs never overwrite each other's.
const storageKey = (owner: string, id: string): string => `draft:${owner}:${id}`;

export async function openDrafts(owner: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(storageKey(owner, '')));
  const stored = keys.length ? await AsyncStorage.multiGet(keys) : [];
  const drafts = stored.flatMap(([, json]): Draft[] => (json ? [JSON.parse(json)] : []));
  useDraftStore.setState({ owner, drafts: Object.fromEntries(drafts.map((draft) => [draft.id, draft])) });
}

/** The drafts stay on the phone, for their owner's next sign-in only. */
export function closeDrafts(): void {
  useDraftStore.setState({ owner: null, drafts: {} });
}

export interface DraftShelf {
  /** Resolves once the draft is on disk. */
  keep(draft: Draft): Promise<void>;
  drop(id: string): Promise<void>;
}

/** The signed-in person's drafts. Work that outlasts their sign-in still writes to theirs, never the next person's. */
export function currentShelf(): DraftShelf {
  const { owner } = useDraftStore.getState();
  if (!owner) throw failureWithCode('unauthenticated', 'Nobody is signed in.');
  const show = (id: string, draft?: Draft): void =>
    useDraftStore.setState((state) => {
      if (state.owner !== owner) return state;
      const { [id]: _old, ...others } = state.drafts;
      return { drafts: draft ? { ...others, [id]: draft } : others };
    });
  return {
    async keep(draft) {
      await AsyncStorage.setItem(storageKey(owner, draft.id), JSON.stringify(draft));
      show(draft.id, draft);
    },
    async drop(id) {
      await AsyncStorage.removeItem(storageKey(owner, id));
      show(id);
    },
  };
}
