import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import type { IconName } from '../../components/icons';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { TAB_ROLE, Touchable } from '../../components/Touchable';
import { useTheme } from '../../theme/ThemeContext';
import { SPACING } from '../../theme/tokens';

export const TABS = [
  { routeName: 'index', icon: 'sun', titleKey: 'today.title' },
  { routeName: 'explore', icon: 'compass', titleKey: 'explore.title' },
  { routeName: 'library', icon: 'library', titleKey: 'library.title' },
  { routeName: 'settings', icon: 'settings', titleKey: 'settings.title' },
] as const;

interface TabButtonProps {
  readonly label: string;
  readonly icon: IconName;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

function TabButton({ label, icon, isSelected, onPress }: TabButtonProps): ReactNode {
  const color = isSelected ? 'primary' : 'secondaryText';
  return (
    <Touchable
      role={TAB_ROLE}
      label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      isRepeatable
      onPress={onPress}
      style={[layout.center, styles.tab]}
    >
      <Icon name={icon} color={color} size={24} />
      <Text variant="tab" color={color} numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {TABS.map(({ routeName, icon, titleKey }) => (
          <TabButton
            key={routeName}
            label={t(titleKey)}
            icon={icon}
            isSelected={state.routes[state.index]?.name === routeName}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', paddingHorizontal: 0 },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '20%',
    gap: 2,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: 2,
  },
});
