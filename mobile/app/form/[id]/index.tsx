import type { ReactElement } from 'react';

import { InnerScreen } from '@/components/ui';

export default function FormRoute(): ReactElement {
  return <InnerScreen title="" />;
}
