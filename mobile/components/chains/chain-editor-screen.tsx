import { chainEndpoints, type Chain, type ChainVersion, type FieldProblem } from '@hr-approval/core';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  Button,
  Card,
  DiscardSheet,
  IconButton,
  InnerScreen,
  ResourceState,
  Row,
  showToast,
  Tag,
  Text,
} from '@/components/ui';
import { column, space } from '@/constants/theme';
import { useChainDraft } from '@/hooks/use-chain-draft';
import { useColors } from '@/hooks/use-colors';
import { useLeaveGuard } from '@/hooks/use-leave-guard';
import { useResource } from '@/hooks/use-resource';
import { draftStep, firstFault, withRefusals } from '@/lib/chain-draft';
import { chainSentence } from '@/lib/chain-text';

import { ConflictChoices, ConflictNotice } from './conflict-notice';
import { ReviewSheet } from './review-sheet';
import { StepList } from './step-list';
import { TrialSection } from './trial-section';
import { VersionsSheet } from './versions-sheet';

export function ChainEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const chain = useResource(chainEndpoints.get, { params: { id } });
  if (chain.data) return <ChainEditor key={id} saved={chain.data} />;
  return (
    <InnerScreen title={t('admin.tiles.chains')}>
      <ResourceState resource={chain} />
    </InnerScreen>
  );
}

function ChainEditor({ saved }: { saved: Chain }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const draft = useChainDraft(saved);
  const guard = useLeaveGuard(draft.unsaved);
  const [sheet, setSheet] = useState<'review' | 'versions' | null>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  const [openCard, setOpenCard] = useState<View | null>(null);
  const [dragging, setDragging] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  // A conflict is settled on the screen, where both chains can be read.
  if (draft.overtaken && sheet === 'review') setSheet(null);
  useEffect(() => {
    if (draft.overtaken) scroller.current?.scrollTo({ y: 0 });
  }, [draft.overtaken]);
  useEffect(() => {
    if (content.current)
      openCard?.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y: y - space.sm }));
  }, [openCard]);

  function review(): void {
    const faulty = draft.unsaved ? draft.steps.find(firstFault) : undefined;
    setOpenId(faulty?.id ?? null);
    if (!faulty) setSheet('review');
  }

  function showRefused(fields: FieldProblem[]): void {
    const steps = withRefusals(draft.steps, fields);
    draft.change(steps);
    setOpenId(steps.find(firstFault)?.id ?? null);
    setSheet(null);
  }

  function restore({ version, steps }: ChainVersion): void {
    draft.change(steps.map(draftStep));
    setSheet(null);
    showToast({
      tone: 'info',
      title: t('chains.versions.loaded', { version }),
      detail: t('chains.versions.loadedHint'),
    });
  }

  const actions = (
    <>
      <IconButton icon="undo" label={t('chains.undo')} disabled={!draft.canUndo} onPress={draft.undo} />
      <IconButton icon="history" label={t('chains.versions.title')} onPress={() => setSheet('versions')} />
    </>
  );
  const footer = draft.overtaken ? (
    <ConflictChoices saved={saved} draft={draft} />
  ) : (
    <Button
      variant={draft.unsaved ? 'filled' : 'soft'}
      icon="fact-check"
      label={t(draft.unsaved ? 'chains.review.open' : 'chains.review.check')}
      onPress={review}
    />
  );

  return (
    <InnerScreen
      scroll={false}
      title={t(`words.formName.${saved.kind}`)}
      subtitle={t('chains.subtitle', { version: draft.base.version })}
      actions={actions}
      footer={footer}
    >
      <GestureHandlerRootView>
        <ScrollView ref={scroller} scrollEnabled={!dragging} keyboardShouldPersistTaps="handled">
          <View ref={content} collapsable={false} style={styles.content}>
            {draft.overtaken && <ConflictNotice saved={saved} draft={draft} />}
            <Card style={{ backgroundColor: colors.raised }}>
              <Row style={styles.caption}>
                <Text variant="caption" weight="medium" color="secondary">
                  {t('chains.sentence.label')}
                </Text>
                {draft.unsaved && <Tag tone="warning" label={t('chains.unsaved')} />}
              </Row>
              <Text testID="chain-sentence" weight="medium" aria-live="polite">
                {chainSentence(t, draft.steps)}
              </Text>
            </Card>
            <StepList
              kind={saved.kind}
              draft={draft}
              openId={openId}
              onOpen={setOpenId}
              openCardRef={setOpenCard}
              onDragging={setDragging}
            />
            <TrialSection chain={saved} steps={draft.steps} />
          </View>
        </ScrollView>
      </GestureHandlerRootView>
      {sheet === 'review' && <ReviewSheet draft={draft} onRefused={showRefused} onClose={() => setSheet(null)} />}
      {sheet === 'versions' && <VersionsSheet saved={saved} onRestore={restore} onClose={() => setSheet(null)} />}
      <DiscardSheet guard={guard} />
    </InnerScreen>
  );
}

const styles = StyleSheet.create({
  content: { ...column, gap: space.lg, padding: space.lg },
  caption: { justifyContent: 'space-between', minHeight: space.xxl },
});
