import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../theme';
import { Icon, type IconName, Text, Touchable } from '../ui';

const ICON_SIZE = 22;

/** An icon that has an outline variant. */
type TabIconName = {
  [Name in IconName]: `${Name}-outline` extends IconName ? Name : never;
}[IconName];

export function createTabOptions(title: string, icon: TabIconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarLabel: title,
    headerLeftContainerStyle: { paddingStart: spacing.sm },
    headerRightContainerStyle: { paddingEnd: spacing.sm },
    tabBarIcon: ({ focused, size }) => (
      <Icon
        name={focused ? icon : `${icon}-outline`}
        color={focused ? 'accent' : 'textMuted'}
        size={size}
      />
    ),
  };
}

/** Unlike the default tab bar, it tints the active tab and grows with the text size. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  return (
    <View
      role="tablist"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { tabBarLabel, tabBarIcon } = descriptors[key]?.options ?? {};
        const label = typeof tabBarLabel === 'string' ? tabBarLabel : name;
        const focused = index === state.index;
        const color = focused ? 'accent' : 'textMuted';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-label={label}
            aria-selected={focused}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              navigation.navigate(name);
            }}
            style={[styles.tab, focused && { backgroundColor: colors.accentSoft }]}
          >
            {tabBarIcon?.({ focused, color: colors[color], size: ICON_SIZE })}
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 52,
    borderRadius: radius.md,
  },
  label: { fontSize: 11 },
});
