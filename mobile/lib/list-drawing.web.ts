import { InteractionManager } from 'react-native';

const sliceMs = 8;

/** With no deadline, a list draws its next rows only when the browser is idle, which a busy one may never be. */
export function drawListsWhileBusy(): void {
  InteractionManager.setDeadline(sliceMs);
}
