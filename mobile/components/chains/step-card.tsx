import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Card, Icon, IconButton, Row, Text, Touchable } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { firstFault, type DraftStep } from '@/lib/chain-draft';
import { approverText, requestText, stepText } from '@/lib/chain-text';

interface StepCardProps {
  step: DraftStep;
  position: number;
  last: boolean;
  lifted: boolean;
  /** Absent while the list cannot be dragged. */
  onGrab?(): void;
  onToggle(): void;
  onMove(by: 1 | -1): void;
  /** The step's fields, while it is open. */
  children?: ReactNode;
}

export function StepCard({
  step,
  position,
  last,
  lifted,
  onGrab,
  onToggle,
  onMove,
  children,
}: StepCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const open = Boolean(children);
  const request = requestText(t, step);
  const fault = open ? undefined : firstFault(step);
  return (
    <Card
      selected={open || lifted}
      style={[
        fault && { borderColor: colors.danger },
        lifted && { backgroundColor: colors.raised, boxShadow: `0 4px 12px ${colors.scrim}` },
      ]}
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        {/* Screen readers and keyboards use the move buttons. */}
        <View
          aria-hidden
          testID={`step-handle-${position}`}
          onStartShouldSetResponder={() => Boolean(onGrab)}
          onResponderGrant={() => onGrab?.()}
          style={[styles.handle, onGrab ? styles.grabbable : styles.resting]}
        >
          <Icon name="drag-indicator" size={24} color={lifted ? 'accent' : 'muted'} />
        </View>
        <Touchable
          aria-label={t('chains.step.edit', { position, step: stepText(t, step) })}
          aria-expanded={open}
          onPress={() => onToggle()}
          style={styles.body}
        >
          <View style={styles.texts}>
            <Row gap="xs">
              <Text variant="caption" weight="semibold" color="brand">
                {t('chains.step.number', { position })}
              </Text>
              <Icon name={open ? 'expand-less' : 'edit'} size={14} color="accent" />
            </Row>
            <Text variant="heading">{approverText(t, step)}</Text>
            <Text variant="small" color={request ? 'info' : 'muted'}>
              {request ? t('chains.step.only', { request }) : t('chains.step.always')}
            </Text>
            {fault && (
              <Text variant="small" color="danger">
                {t(`chains.fault.${fault}`)}
              </Text>
            )}
          </View>
        </Touchable>
        <View style={styles.moves}>
          <IconButton
            icon="arrow-upward"
            size={20}
            label={t('chains.step.moveUp', { position })}
            disabled={position === 1}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="arrow-downward"
            size={20}
            label={t('chains.step.moveDown', { position })}
            disabled={last}
            onPress={() => onMove(1)}
          />
        </View>
      </View>
      {open && <View style={[styles.fields, { borderColor: colors.rule }]}>{children}</View>}
    </Card>
  );
}

// A browser would take the drag for scrolling or selecting.
const browserGrab: object = Platform.OS === 'web' ? { touchAction: 'none', userSelect: 'none', cursor: 'grab' } : {};

const styles = StyleSheet.create({
  content: { padding: 0, gap: 0 },
  summary: { flexDirection: 'row' },
  handle: { width: sizes.touch, alignItems: 'center', justifyContent: 'center' },
  grabbable: browserGrab,
  resting: { opacity: 0.3 },
  body: { flex: 1, justifyContent: 'center' },
  texts: { paddingVertical: space.md, gap: 2 },
  moves: { justifyContent: 'center' },
  fields: { borderTopWidth: 1, padding: space.md, gap: space.md },
});
