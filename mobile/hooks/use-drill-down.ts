import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

export interface DrillDown {
  /** The level that is open; undefined at the top. */
  id: string | undefined;
  open(id: string | undefined): void;
  /** Retraces one step. Undefined at the level where the screen began. */
  back: (() => void) | undefined;
}

/** Keeps the open level of a chart in the address, under `param`, so that it can be linked to and reloaded. */
export function useDrillDown(param: string): DrillDown {
  const id = useLocalSearchParams<Record<string, string>>()[param] || undefined;
  const [earlier, setEarlier] = useState<(string | undefined)[]>([]);
  const show = (level: string | undefined, path: (string | undefined)[]): void => {
    setEarlier(path);
    router.setParams({ [param]: level });
  };
  const open = (level: string | undefined): void =>
    show(level, earlier.includes(level) ? earlier.slice(0, earlier.indexOf(level)) : [...earlier, id]);
  return { id, open, back: earlier.length > 0 ? () => open(earlier.at(-1)) : undefined };
}
