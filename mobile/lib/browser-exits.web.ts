/**
 * The browser's own controls leave a screen without asking the navigator. Until the returned function is called,
 * closing the page asks first, and the back button calls `onBack` in place of going back.
 */
export function guardBrowserExits(onBack: (() => void) | null): () => void {
  const stop = new AbortController();
  window.addEventListener('beforeunload', (event) => event.preventDefault(), stop);
  const intercept = (event: NavigateEvent): void => {
    if (!onBack || event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  };
  window.navigation?.addEventListener('navigate', intercept, stop);
  return () => stop.abort();
}
