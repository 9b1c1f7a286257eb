import { chainEndpoints } from '@hr-approval/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconTile, InnerScreen, ResourceState, Row, Tag, Text } from '@/components/ui';
import { kindIcons } from '@/constants/form-look';
import { useResource } from '@/hooks/use-resource';
import { chainSentence } from '@/lib/chain-text';

import { SavedLine } from './chain-changes';

export function FormTypesScreen(): ReactElement {
  const { t } = useTranslation();
  const types = useResource(chainEndpoints.list, {});
  return (
    <InnerScreen title={t('admin.tiles.chains')} onRefresh={types.refresh}>
      <Text color="secondary">{t('chains.listHint')}</Text>
      {types.data?.items.map((chain) => (
        <Card key={chain.id} onPress={() => router.push(`/admin/chains/${chain.id}`)}>
          <Row gap="md">
            <IconTile name={kindIcons[chain.kind]} />
            <View style={styles.titles}>
              <Text variant="heading">{t(`words.formName.${chain.kind}`)}</Text>
              <SavedLine {...chain} />
            </View>
            <Icon name="chevron-right" />
          </Row>
          <Text>{chainSentence(t, chain.steps)}</Text>
          {chain.steps
            .filter((step) => step.userInactive)
            .map(({ id, userName }) => (
              <Tag
                key={id}
                tone="danger"
                icon="person-off"
                label={t('admin.attention.inactiveStep', { name: userName })}
              />
            ))}
        </Card>
      )) ?? <ResourceState resource={types} />}
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
