import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '../components/Icon';
import { PillTabs, type PillTab } from '../components/PillTabs';
import { useUpdates } from '../context/PricesContext';
import { useKeyboardShown } from '../hooks/useKeyboardShown';
import { useLocale } from '../i18n';
import { SPACE } from '../theme';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, IconName> = {
  Calculator: 'calculator-variant-outline',
  Saved: 'bookmark-outline',
  Updates: 'update',
};

export const TAB_BAR_GAP = SPACE.m;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useLocale();
  const { pending } = useUpdates();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  if (useKeyboardShown()) {
    return null;
  }

  const tabs = state.routes.map((route): PillTab => {
    const name = route.name as keyof TabRoutes;
    return {
      label: t(`tabs.${name}`),
      icon: ICONS[name],
      news: name === 'Updates' && pending ? t('tabs.news') : undefined,
      onPress: () => navigation.navigate(name),
    };
  });
  return (
    <View
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.floating, { paddingBottom: insets.bottom + TAB_BAR_GAP }]}>
      <PillTabs tabs={tabs} current={state.index} />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', bottom: 0, left: SPACE.gutter, right: SPACE.gutter },
});
