/** On a phone every way out of a screen passes through the navigator. */
export function guardBrowserExits(_onBack: (() => void) | null): () => void {
  return () => {};
}
