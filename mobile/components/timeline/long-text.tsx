import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { radii, sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

const foldedLength = 220;
const foldedLines = 6;

/** Someone's own words, in a bubble. A long text is folded so that what follows it stays in reach. */
export function LongText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [unfolded, setUnfolded] = useState(false);
  const opening = [...text].slice(0, foldedLength).join('').split('\n', foldedLines).join('\n');
  const folds = text.length > foldedLength * 1.5 || text.split('\n').length > foldedLines * 1.5;
  return (
    <View style={[styles.bubble, { backgroundColor: colors.soft.neutral }]}>
      <Text variant="small" selectable style={folds ? styles.foldable : styles.text}>
        {folds && !unfolded ? `${opening.trimEnd()}…` : text}
      </Text>
      {folds && (
        <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={styles.toggle}>
          <Text variant="small" weight="semibold" color="brand">
            {t(unfolded ? 'timeline.showLess' : 'timeline.readAll')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-start', maxWidth: '100%', borderRadius: radii.md, overflow: 'hidden' },
  text: { paddingHorizontal: space.md, paddingVertical: space.sm },
  foldable: { paddingHorizontal: space.md, paddingTop: space.sm },
  toggle: { minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: space.md },
});
