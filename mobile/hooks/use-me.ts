import type { Me } from '@hr-approval/core';
import { createContext, use } from 'react';

export const MeContext = createContext<Me | null>(null);

/** The signed-in person. Every screen but Sign-in has one. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error('useMe needs a signed-in screen.');
  return me;
}
