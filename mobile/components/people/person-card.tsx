import type { Person } from '@hr-approval/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Icon, Text } from '@/components/ui';
import { space } from '@/constants/theme';

import { PersonTags } from './person-tags';

interface PersonCardProps {
  person: Person;
  /** Given while people are being selected, which makes the card a checkbox. */
  checked?: boolean;
  onPress(): void;
}

export function PersonCard({ person, checked, onPress }: PersonCardProps): ReactElement {
  const { t } = useTranslation();
  const selecting = checked !== undefined;
  return (
    <Card
      testID="person-row"
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={checked}
      selected={checked}
      onPress={onPress}
      contentStyle={styles.card}
    >
      <Avatar name={person.displayName} tone={person.active ? 'brand' : 'neutral'} />
      <View style={styles.text}>
        <Text weight="semibold">{person.displayName}</Text>
        <Text variant="small" color="secondary">
          {[person.unitName, person.login].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="small" color="muted">
          {person.managerName ? t('people.reportsTo', { name: person.managerName }) : t('people.noManager')}
        </Text>
        <PersonTags person={person} />
      </View>
      {selecting ? (
        <Icon name={checked ? 'check-box' : 'check-box-outline-blank'} size={24} color={checked ? 'accent' : 'muted'} />
      ) : (
        <Icon name="chevron-right" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  text: { flex: 1, gap: 2 },
});
