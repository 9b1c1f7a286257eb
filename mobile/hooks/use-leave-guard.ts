import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { guardBrowserExits } from '@/lib/browser-exits';

export interface LeaveGuard {
  /** Show `<DiscardSheet guard={guard} />`, which asks while this is true. */
  asking: boolean;
  stay(): void;
  leave(): void;
  /** Call before navigating away after a save. */
  release(): void;
}

/** Asks before a screen with unsaved changes is left. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const released = useRef(false);
  const [resume, setResume] = useState<(() => void) | null>(null);

  usePreventRemove(unsaved, ({ data }) => {
    const proceed = (): void => navigation.dispatch(data.action);
    if (released.current) proceed();
    else setResume(() => proceed);
  });

  useEffect(() => {
    if (unsaved) released.current = false;
    return unsaved ? guardBrowserExits(focused ? navigation.goBack : null) : undefined;
  }, [unsaved, focused, navigation]);

  return {
    asking: resume !== null,
    stay: () => setResume(null),
    leave() {
      setResume(null);
      resume?.();
    },
    release() {
      released.current = true;
    },
  };
}
