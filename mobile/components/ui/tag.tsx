import type { FormStatus } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { statusTones } from '@/constants/form-look';
import type { IconName } from '@/constants/icons';
import { radii, space, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tag, { backgroundColor: colors.soft[tone] }]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="caption" weight="semibold" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

export function StatusTag({ status }: { status: FormStatus }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`words.status.${status}`)} tone={statusTones[status]} />;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
