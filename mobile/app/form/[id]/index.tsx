import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FormDetailScreen } from '@/components/detail/form-detail-screen';

export default function FormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <FormDetailScreen key={id} id={id} />;
}
