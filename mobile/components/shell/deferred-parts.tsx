import { useEffect, type ComponentType, type ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import { ResourceState } from '@/components/ui';
import { useOnline } from '@/hooks/use-online';
import { failureWithCode, type ApiFailure } from '@/lib/api-failure';

interface DeferredPart<Exports> {
  load(): Promise<void>;
  /** Stands in for one of the part's components, and draws it without delay once the part has loaded. */
  component<Name extends keyof Exports>(name: Name): Exports[Name];
}

/** Code that the first screen does not wait for. In a browser it is a file of its own. */
function defer<Exports>(importPart: () => Promise<Exports>): DeferredPart<Exports> {
  const store = createStore<{ loaded?: Exports; error?: ApiFailure }>(() => ({}));

  async function load(): Promise<void> {
    if (store.getState().loaded) return;
    try {
      store.setState({ loaded: await importPart() });
    } catch (cause) {
      store.setState({ error: failureWithCode('unavailable', String(cause)) });
    }
  }

  function component<Name extends keyof Exports>(name: Name): Exports[Name] {
    return function Deferred(props: object): ReactElement {
      const { loaded, error } = useStore(store);
      const online = useOnline();
      useEffect(() => void load(), [online]);
      const Loaded = loaded?.[name] as ComponentType | undefined;
      return Loaded ? <Loaded {...props} /> : <ResourceState resource={{ error, refresh: load }} />;
    } as Exports[Name];
  }

  return { load, component };
}

export const laterScreens = defer(() => import('./later-screens'));
/** Apart from the rest, which bring its wording, since its drag and drop weighs more than all of them. */
export const chainEditor = defer(async () => {
  const [editor] = await Promise.all([import('@/components/chains/chain-editor-screen'), import('./later-screens')]);
  return editor;
});

const afterFirstPaintMs = 300;

/** Loaded ahead, a screen opens at once, and offline too. */
export function preloadScreens(forAdmin: boolean): void {
  setTimeout(() => void laterScreens.load().then(() => (forAdmin ? chainEditor.load() : undefined)), afterFirstPaintMs);
}
