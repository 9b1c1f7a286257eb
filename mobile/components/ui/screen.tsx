import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, sizes, space } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useColors } from '@/hooks/use-colors';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';

import { IconButton } from './button';
import { PinnedFoot } from './pinned-foot';
import { ScrollArea } from './scroll-area';
import { Text } from './text';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** At the right of the title. */
  actions?: ReactNode;
  /** Pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a `PagedList`, or scrolls by itself in another way. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
  onRefresh?(): Promise<unknown>;
  children?: ReactNode;
}

export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Pull to refresh, spinning until `onRefresh` has finished. */
export function usePullToRefresh(onRefresh: ScreenProps['onRefresh']): ScrollView['props']['refreshControl'] {
  const colors = useColors();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh) return undefined;
  const pull = (): void => {
    setRefreshing(true);
    void onRefresh().finally(() => setRefreshing(false));
  };
  return <RefreshControl refreshing={refreshing} onRefresh={pull} tintColor={colors.accent} colors={[colors.accent]} />;
}

function Scaffold(props: ScreenProps & { header: ReactNode; bottomInset: number }): ReactElement {
  const { header, footer, scroll = true, scrollRef, onRefresh, bottomInset, children } = props;
  const colors = useColors();
  const refreshControl = usePullToRefresh(onRefresh);
  // A browser would let the Tab key reach the controls of a tab that lies behind this one.
  const covered = !useIsFocused() && Platform.OS === 'web';
  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingBottom: bottomInset },
        covered && styles.covered,
      ]}
    >
      {header}
      {scroll ? (
        <ScrollArea
          scrollRef={scrollRef}
          style={styles.fill}
          refreshControl={refreshControl}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollArea>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <PinnedFoot ruled style={styles.footer}>
          {footer}
        </PinnedFoot>
      ) : null}
    </View>
  );
}

function Titles({
  title,
  subtitle,
  large,
}: Pick<ScreenProps, 'title' | 'subtitle'> & { large?: boolean }): ReactElement {
  return (
    <View style={styles.fill}>
      <Text variant={large ? 'display' : 'title'} role="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" color="muted" numberOfLines={2}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

/** A tab's screen, with a large title. */
export function TabScreen(props: ScreenProps): ReactElement {
  const header = (
    <View style={[styles.header, styles.tabHeader]}>
      <Titles large title={props.title} subtitle={props.subtitle} />
      {props.actions}
    </View>
  );
  return <Scaffold {...props} header={header} bottomInset={0} />;
}

/** A screen that opens over the tabs, with a way back. */
export function InnerScreen({ onBack, ...props }: ScreenProps & { onBack?(): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  useAndroidBack(onBack);
  const header = (
    <View style={[styles.headerRule, { borderColor: colors.rule }]}>
      <View style={[styles.header, styles.innerHeader]}>
        <IconButton icon="chevron-left" size={30} color="accent" label={t('common.back')} onPress={onBack ?? goBack} />
        <Titles title={props.title} subtitle={props.subtitle} />
        {props.actions}
      </View>
    </View>
  );
  return <Scaffold {...props} header={header} bottomInset={keyboardOpen ? 0 : insets.bottom} />;
}

const hiddenInBrowser: object = { visibility: 'hidden' };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: hiddenInBrowser,
  header: { ...column, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  tabHeader: {
    minHeight: sizes.touch + space.xl,
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
  innerHeader: { minHeight: 56, paddingLeft: space.xs, paddingRight: space.sm, paddingVertical: space.xs },
  headerRule: { borderBottomWidth: 1 },
  content: { ...column, flexGrow: 1, gap: space.lg, padding: space.lg },
  footer: { maxHeight: '50%' },
});
