import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

import { Text } from './text';

interface GroupProps extends ViewProps {
  gap?: keyof typeof space;
}

export function Column({ gap = 'md', style, ...rest }: GroupProps): ReactElement {
  return <View {...rest} style={[{ gap: space[gap] }, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: GroupProps & { wrap?: boolean }): ReactElement {
  // In a browser, an inline `gap` would outrank the `rowGap` or `columnGap` of `style`.
  return (
    <View {...rest} style={[styles.row, { rowGap: space[gap], columnGap: space[gap] }, wrap && styles.wrap, style]} />
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row>
        <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  title: { flex: 1 },
});
