import { profileEndpoints } from '@hr-approval/core';
import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from 'react-native-paper';

import { Icon, Text, Touchable } from '@/components/ui';
import { column, radii, sizes } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';
import { useMe } from '@/hooks/use-me';
import { useResource } from '@/hooks/use-resource';
import { haptics } from '@/lib/haptics';

const tabs = [
  { route: 'index', name: 'inbox', icon: 'inbox' },
  { route: 'my-forms', name: 'myForms', icon: 'description' },
  { route: 'notifications', name: 'notifications', icon: 'notifications' },
  { route: 'profile', name: 'profile', icon: 'person' },
  { route: 'admin', name: 'admin', icon: 'admin-panel-settings' },
] as const;

const narrowPhone = 360;

export function MainTabs(): ReactElement {
  const isAdmin = useMe().roles.includes('admin');
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <OrangeTabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isAdmin}>
        <Tabs.Screen name="admin" />
      </Tabs.Protected>
    </Tabs>
  );
}

function OrangeTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const narrow = useWindowDimensions().width < narrowPhone;
  const counts = useResource(profileEndpoints.counts, {}).data;
  if (useKeyboardOpen()) return null;

  const badges: Record<string, number | undefined> = {
    inbox: counts && counts.inbox.leave + counts.inbox.disciplinary,
    notifications: counts?.unreadNotifications,
  };

  return (
    <View style={{ backgroundColor: colors.tabBar, paddingBottom: insets.bottom }}>
      <View role="tablist" style={styles.bar}>
        {tabs
          .filter((tab) => state.routeNames.includes(tab.route))
          .map(({ route, name, icon }) => {
            const selected = state.routes[state.index]?.name === route;
            const ink = selected ? 'onFilled' : 'onTabBarIdle';
            const label = t(`common.tabs.${name}`);
            const badge = badges[name];
            return (
              <Touchable
                onFilled
                key={route}
                role="tab"
                aria-selected={selected}
                aria-label={badge ? `${label}, ${badge}` : label}
                style={styles.tab}
                onPress={() => {
                  haptics.select();
                  navigation.navigate(route);
                }}
              >
                <View style={styles.tabContent}>
                  {selected && <View style={[styles.marker, { backgroundColor: colors.onFilled }]} />}
                  <View style={styles.icon}>
                    <Icon name={icon} size={24} color={ink} />
                    {badge ? (
                      <Badge
                        size={18}
                        style={[styles.badge, { backgroundColor: colors.onFilled, color: colors.tabBar }]}
                      >
                        {badge > 99 ? '99+' : badge}
                      </Badge>
                    ) : null}
                  </View>
                  <Text
                    variant="caption"
                    color={ink}
                    weight={selected ? 'bold' : 'medium'}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    maxFontSizeMultiplier={1.2}
                    style={narrow && styles.narrowLabel}
                  >
                    {label}
                  </Text>
                </View>
              </Touchable>
            );
          })}
      </View>
    </View>
  );
}

const narrowestTab = 52;

const styles = StyleSheet.create({
  bar: { ...column, flexDirection: 'row' },
  tab: { flexGrow: 1, flexBasis: 'auto', minWidth: narrowestTab },
  tabContent: {
    minHeight: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 6,
    paddingBottom: 2,
  },
  marker: { position: 'absolute', top: 0, width: 28, height: 3, borderRadius: radii.pill },
  badge: { position: 'absolute', top: -2, right: 0, fontSize: 11, fontWeight: '700' },
  // The badge grows inwards from this box's edge, so that no tab clips it.
  icon: { width: narrowestTab, alignItems: 'center' },
  narrowLabel: { fontSize: 11 },
});
