import type { ComponentProps, ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { useColors } from '@/hooks/use-colors';

export type TouchableProps = Omit<ComponentProps<typeof TouchableRipple>, 'ref'> & {
  /** White text on orange. */
  onFilled?: boolean;
};

/** Anything that can be tapped: a button unless `role` says otherwise. It takes exactly one child. */
export function Touchable({ role = 'button', onFilled, ...rest }: TouchableProps): ReactElement {
  const tint = useColors()[onFilled ? 'pressedFilled' : 'pressed'];
  return <TouchableRipple borderless role={role} rippleColor={tint} underlayColor={tint} {...rest} />;
}
