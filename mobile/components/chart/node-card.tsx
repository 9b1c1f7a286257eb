import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconButton, Row, Tag, Text, Touchable } from '@/components/ui';
import { space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface NodeCardProps {
  leading: ReactNode;
  title: string;
  detail?: string | null;
  /** Left out for someone without a team. */
  headCount?: number;
  waitingForms: number;
  tags?: ReactElement[];
  /** Set in, under the node above it. */
  nested: boolean;
  /** Opens the level under it. Without one, the whole card edits. */
  onOpen?(): void;
  onEdit?(): void;
}

/** A person or a unit on a chart. */
export function NodeCard(props: NodeCardProps): ReactElement {
  const { leading, title, detail, headCount, waitingForms, tags = [], nested, onOpen, onEdit } = props;
  const { t } = useTranslation();
  const colors = useColors();
  const onPress = onOpen ?? onEdit;
  const content = (
    <View style={styles.content}>
      {leading}
      <View style={styles.text}>
        <Text weight="semibold">{title}</Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
        {(headCount !== undefined || waitingForms > 0 || tags.length > 0) && (
          <Row wrap gap="xs">
            {headCount !== undefined && <Tag icon="groups" label={t('people.headCount', { count: headCount })} />}
            {waitingForms > 0 && (
              <Tag tone="info" icon="hourglass-empty" label={t('people.chart.waiting', { count: waitingForms })} />
            )}
            {tags}
          </Row>
        )}
      </View>
      {onOpen && <Icon name="chevron-right" />}
    </View>
  );
  return (
    <Card style={nested && styles.nested} contentStyle={styles.card}>
      {onPress ? (
        <Touchable style={styles.main} onPress={() => onPress()}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {onEdit && (
        <View style={[styles.action, { borderColor: colors.rule }]}>
          <IconButton icon="edit" size={20} label={t('units.editNamed', { name: title })} onPress={onEdit} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, gap: 0 },
  nested: { marginLeft: space.xl },
  main: { flex: 1 },
  content: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, paddingRight: space.sm },
  text: { flex: 1, gap: 2 },
  action: { justifyContent: 'center', borderLeftWidth: 1 },
});
