import { startTransition } from 'react';
import { InteractionManager, VirtualizedList } from 'react-native';

const sliceMs = 8;

// With no deadline, a list draws its next rows only when the browser is idle, which a busy one may never be.
InteractionManager.setDeadline(sliceMs);

type WindowUpdate = Parameters<VirtualizedList<unknown>['setState']>[0];

/**
 * A browser has one thread for drawing rows and for answering taps, so rows are drawn in slices that give way. The
 * list's only state is its window, which each update works out afresh, so of those that queue up the last is enough.
 */
export class WindowedList<Item> extends VirtualizedList<Item> {
  private drawing = false;
  private queued?: WindowUpdate;

  override setState(update: WindowUpdate): void {
    this.queued = this.drawing ? update : undefined;
    if (this.drawing) return;
    this.drawing = true;
    startTransition(() =>
      super.setState(update, () => {
        this.drawing = false;
        if (this.queued) this.setState(this.queued);
      }),
    );
  }
}
