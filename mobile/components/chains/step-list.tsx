import { maxChainSteps, type FormKind } from '@hr-approval/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';

import { Button, Card, Icon, Row, Text } from '@/components/ui';
import { sizes, space } from '@/constants/theme';
import type { ChainEditing } from '@/hooks/use-chain-draft';
import { suggestedStep, withStepMoved, type DraftStep } from '@/lib/chain-draft';
import { haptics } from '@/lib/haptics';

import { StepCard } from './step-card';
import { StepFields } from './step-fields';

interface StepListProps {
  kind: FormKind;
  draft: ChainEditing;
  openId: string | null;
  onOpen(id: string | null): void;
  /** Given the open card, so that the screen can scroll to it. */
  openCardRef(card: View | null): void;
  onDragging(dragging: boolean): void;
}

const inBrowser = Platform.OS === 'web';
/** Only the column of handles starts a drag; everywhere else a finger scrolls the screen. */
const handleColumn = { left: 0, width: sizes.touch };
const snap = { mass: 0.2, damping: 14, stiffness: 260, energyThreshold: 0.001 };

export function StepList({ kind, draft, openId, onOpen, openCardRef, onDragging }: StepListProps): ReactElement {
  const { t } = useTranslation();
  const { steps } = draft;
  const editing = steps.some(({ id }) => id === openId);
  // A browser does not tell a card that a neighbour has pushed it along, so the list is measured anew.
  const [restingHeight, setRestingHeight] = useState(0);

  function move(from: number, to: number): void {
    if (from === to) return;
    draft.change(withStepMoved(steps, from, to));
    AccessibilityInfo.announceForAccessibility(t('chains.step.moved', { position: to + 1 }));
  }

  function add(): void {
    const step = suggestedStep(steps);
    draft.change([...steps, step]);
    onOpen(step.id);
  }

  function renderStep({ item: step, drag, isActive }: RenderItemParams<DraftStep>): ReactElement {
    const index = steps.indexOf(step);
    const open = step.id === openId;
    const edit = (changes: Partial<DraftStep>, typedInto?: string): void =>
      draft.change(
        steps.map((other) => (other === step ? { ...step, ...changes } : other)),
        typedInto && `${step.id}/${typedInto}`,
      );
    const remove = (): void => {
      draft.change(steps.filter((other) => other !== step));
      onOpen(null);
    };
    return (
      <View ref={open ? openCardRef : undefined} collapsable={false} style={styles.cell}>
        <StepCard
          step={step}
          position={index + 1}
          last={index === steps.length - 1}
          lifted={isActive}
          onGrab={editing || steps.length < 2 ? undefined : drag}
          onToggle={() => onOpen(open ? null : step.id)}
          onMove={(by) => move(index, index + by)}
        >
          {open && (
            <>
              <StepFields kind={kind} step={step} onChange={edit} />
              <Row wrap>
                <Button
                  grow
                  compact
                  variant="soft"
                  tone="danger"
                  icon="delete-outline"
                  label={t('chains.step.remove')}
                  onPress={remove}
                />
                <Button
                  grow
                  compact
                  variant="soft"
                  icon="check"
                  label={t('common.done')}
                  onPress={() => onOpen(null)}
                />
              </Row>
            </>
          )}
        </StepCard>
      </View>
    );
  }

  return (
    <View
      role="group"
      aria-label={t('chains.step.list')}
      onLayout={({ nativeEvent }) => inBrowser && !editing && setRestingHeight(nativeEvent.layout.height)}
    >
      <DraggableFlatList
        key={restingHeight}
        data={steps}
        keyExtractor={({ id }) => id}
        renderItem={renderStep}
        initialNumToRender={maxChainSteps}
        // The screen scrolls, not this list; but in a browser, a list that may not scroll swallows the touch.
        scrollEnabled={inBrowser}
        keyboardShouldPersistTaps="handled"
        dragHitSlop={handleColumn}
        animationConfig={snap}
        onDragBegin={() => {
          haptics.select();
          onDragging(true);
        }}
        onPlaceholderIndexChange={haptics.select}
        onDragEnd={({ from, to }) => {
          onDragging(false);
          move(from, to);
        }}
      />
      {steps.length < maxChainSteps ? (
        <Card dashed onPress={add}>
          <Row style={styles.add}>
            <Icon name="add" color="accent" />
            <Text weight="semibold" color="brand">
              {t('chains.step.add')}
            </Text>
          </Row>
        </Card>
      ) : (
        <Text variant="small" color="muted" centered>
          {t('chains.step.full', { max: maxChainSteps })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: space.sm },
  add: { justifyContent: 'center' },
});
