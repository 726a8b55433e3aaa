import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { GlassBackground } from '@/components/common/GlassBackground';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, spacing } from '@/theme/tokens';

import type { TabRoutes } from './routes';

const TABS = {
  Garage: { icon: 'car-sport', labelKey: 'garage.title' },
  History: { icon: 'time', labelKey: 'history.title' },
  Settings: { icon: 'settings', labelKey: 'settings.title' },
} as const;

export function GlassTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
    >
      <GlassBackground />
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? colors.accent : colors.textMuted;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant={isSelected ? 'captionStrong' : 'caption'} color={color}>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.cardBorder,
  },
  tab: { flex: 1, maxWidth: 180, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});
