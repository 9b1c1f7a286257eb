import type { ComponentProps, ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from '@/hooks/use-colors';

export type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'ref'>;

/** Anything that can be tapped: a button unless `role` says otherwise. It takes exactly one child. */
export function Touchable({ role = 'button', ...rest }: TouchableProps): ReactElement {
  const colors = useColors();
  return (
    <TouchableRipple borderless role={role} rippleColor={colors.pressed} underlayColor={colors.pressed} {...rest} />
  );
}
