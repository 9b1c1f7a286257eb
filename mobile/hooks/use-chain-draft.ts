import { type Chain, sameSteps } from '@hr-approval/core';
import { useState } from 'react';

import { draftOver, type ChainDraft, type DraftStep } from '@/lib/chain-draft';

export interface ChainEditing extends Pick<ChainDraft, 'base' | 'steps'> {
  unsaved: boolean;
  /** Someone else has saved since the edits began. */
  overtaken: boolean;
  canUndo: boolean;
  /** Changes in a row with the same `gesture`, such as the keys of one number, are undone together. */
  change(steps: DraftStep[], gesture?: string): void;
  undo(): void;
  /** Settles a conflict: goes on from the newest saved chain, with these steps. */
  continueWith(steps: DraftStep[]): void;
  reset(): void;
}

export function useChainDraft(saved: Chain): ChainEditing {
  const [edits, setEdits] = useState<(ChainDraft & { gesture?: string }) | null>(null);
  const { base, steps, earlier } = draftOver(saved, edits);
  const historyBefore = (next: DraftStep[]): DraftStep[][] => (sameSteps(steps, next) ? earlier : [...earlier, steps]);

  return {
    base,
    steps,
    unsaved: !sameSteps(base.steps, steps),
    overtaken: saved.version > base.version,
    canUndo: earlier.length > 0,
    change(next, gesture) {
      const continues = gesture !== undefined && gesture === edits?.gesture;
      setEdits({ base, steps: next, earlier: continues ? earlier : historyBefore(next), gesture });
    },
    undo: () => setEdits({ base, steps: earlier.at(-1) ?? steps, earlier: earlier.slice(0, -1) }),
    continueWith: (next) => setEdits({ base: saved, steps: next, earlier: historyBefore(next) }),
    reset: () => setEdits(null),
  };
}
