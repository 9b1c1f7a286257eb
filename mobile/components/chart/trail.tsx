import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { radii, sizes, space } from '@/constants/theme';

interface TrailProps {
  /** The name of the top level. */
  top: string;
  steps: { id: string; name: string }[];
  /** Undefined is the top. */
  onOpen(id: string | undefined): void;
}

/** Breadcrumbs, kept scrolled to the level that is open. The top level has none. */
export function Trail({ top, steps, onOpen }: TrailProps): ReactElement | null {
  const { t } = useTranslation();
  const scroller = useRef<ScrollView>(null);
  // Long names are cut short, so that the way up stays in view.
  const width = Math.min(useWindowDimensions().width, sizes.column);
  if (steps.length === 0) return null;
  const levels = [{ id: undefined, name: top }, ...steps];
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="navigation"
      aria-label={t('people.chart.trail')}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.trail}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      {levels.slice(0, -1).map(({ id, name }) => (
        <Fragment key={id ?? ''}>
          <Touchable style={[styles.level, { maxWidth: width * 0.35 }]} onPress={() => onOpen(id)}>
            <Text variant="small" weight="medium" color="brand" numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
          <Icon name="chevron-right" size={16} />
        </Fragment>
      ))}
      <Text variant="small" weight="semibold" numberOfLines={2} style={[styles.open, { maxWidth: width * 0.6 }]}>
        {levels.at(-1)?.name}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  trail: { minHeight: sizes.touch, alignItems: 'center' },
  level: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.sm,
  },
  open: { paddingHorizontal: space.xs },
});
