export { CrashScreen as ErrorBoundary, AppRoot as default } from '@/components/shell/app-root';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
