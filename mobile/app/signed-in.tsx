import { Redirect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import type { ReactElement } from 'react';

import { LoadingState } from '@/components/ui';

// In a browser this page opens in the sign-in pop-up, and hands the code to the app that opened it.
const handedOver = maybeCompleteAuthSession().type === 'success';

export default function SignedInRoute(): ReactElement {
  return handedOver ? <LoadingState /> : <Redirect href="/sign-in" />;
}
