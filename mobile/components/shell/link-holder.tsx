import { router, useUnstableGlobalHref, usePathname, type Href } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useSessionStore } from '@/stores/session-store';

/** Sends anyone who is not signed in to Sign-in, and afterwards on to the link that they opened. */
export function LinkHolder(): null {
  const signedIn = useSessionStore((state) => state.status === 'signed-in');
  const pathname = usePathname();
  const href = useUnstableGlobalHref();
  const held = useRef<string | null>(null);
  /** The screen that the last person was on is not a link that the next one opened. */
  const leavingLastPerson = useRef(false);

  useEffect(() => {
    if (pathname === '/signed-in') return;
    if (pathname === '/sign-in') {
      leavingLastPerson.current = false;
      if (!signedIn) return;
      router.replace('/');
      if (held.current && held.current !== '/') router.navigate(held.current as Href);
      held.current = null;
    } else if (signedIn) {
      leavingLastPerson.current = true;
    } else {
      if (!leavingLastPerson.current) held.current = href;
      if (router.canDismiss()) router.dismissAll();
      router.replace('/sign-in');
    }
  }, [signedIn, pathname, href]);

  return null;
}
