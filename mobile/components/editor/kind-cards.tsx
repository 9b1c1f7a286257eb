import type { FormKind } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconTile, Row, Text } from '@/components/ui';
import { kindIcons } from '@/constants/form-look';
import { space } from '@/constants/theme';

interface KindCardsProps {
  kinds: FormKind[];
  value: FormKind;
  onChange(kind: FormKind): void;
}

export function KindCards({ kinds, value, onChange }: KindCardsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap role="radiogroup" aria-label={t('editor.type')} gap="md">
      {kinds.map((kind) => (
        <Card
          key={kind}
          role="radio"
          aria-checked={kind === value}
          selected={kind === value}
          onPress={() => onChange(kind)}
          style={styles.card}
          contentStyle={styles.content}
        >
          <IconTile name={kindIcons[kind]} size={32} tone={kind === value ? 'brand' : 'neutral'} />
          <Text weight={kind === value ? 'semibold' : 'regular'} color={kind === value ? 'brand' : 'secondary'}>
            {t(`words.kind.${kind}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  content: { flexDirection: 'row', alignItems: 'center', padding: space.md },
});
