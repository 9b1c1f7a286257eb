import { profileEndpoints } from '@hr-approval/core';
import type { ReactElement, ReactNode } from 'react';

import { ResourceState } from '@/components/ui';
import { MeContext } from '@/hooks/use-me';
import { useResource } from '@/hooks/use-resource';
import { useSessionStore } from '@/stores/session-store';

/** Wraps every screen but Sign-in, so that none is mounted without a person, or kept for the next one. */
export function MembersOnly({ children }: { children: ReactNode }): ReactElement | null {
  const owner = useSessionStore((state) => state.owner);
  const me = useResource(profileEndpoints.me, owner ? {} : null);
  if (!owner) return null;
  if (!me.data) return <ResourceState resource={me} />;
  return (
    <MeContext key={owner} value={me.data}>
      {children}
    </MeContext>
  );
}
