/** On a phone, lists draw their next rows on a timer already. */
export function drawListsWhileBusy(): void {}
