import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../theme/colors';
import { playHaptic } from '../theme/haptics';
import { radii } from '../theme/radii';
import { shadows } from '../theme/shadows';
import { sizes, spacing } from '../theme/spacing';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useKeyboardVisible } from './useKeyboardVisible';

const NARROW_SCREEN_WIDTH = 360;

/** Use as `tabBar={(props) => <FloatingTabBar {...props} />}`. */
export function FloatingTabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isKeyboardVisible = useKeyboardVisible();
  const { width } = useWindowDimensions();
  if (isKeyboardVisible) return null;

  // Five labels fit only when each tab takes the width of its own label.
  const hasManyTabs = state.routes.length > 4;
  const isNarrow = hasManyTabs && width < NARROW_SCREEN_WIDTH;

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        isNarrow && styles.narrowContainer,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View style={styles.backdrop} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const { title = route.name, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          const color = isFocused ? 'primaryText' : 'textMuted';

          function selectTab() {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (isFocused || event.defaultPrevented) return;
            playHaptic('selection');
            navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-selected={isFocused}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              onPress={selectTab}
              style={[styles.tab, !hasManyTabs && styles.equalTab]}
            >
              <View aria-hidden style={[styles.iconPill, isFocused && styles.focusedIconPill]}>
                {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 24 })}
              </View>
              <AppText
                variant="label"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={hasManyTabs ? 1 : 1.2}
                style={[styles.label, isNarrow && styles.narrowLabel]}
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: 10,
    pointerEvents: 'box-none',
  },
  narrowContainer: { paddingHorizontal: spacing.xs },
  // Hides scrolled content beside and under the bar, from below its rounded top corners.
  backdrop: {
    position: 'absolute',
    top: radii.media,
    bottom: 0,
    start: 0,
    end: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.media,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
  },
  equalTab: { flexBasis: 0 },
  iconPill: {
    width: sizes.touchTarget,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  focusedIconPill: { backgroundColor: colors.primarySoft },
  label: { fontSize: 11, lineHeight: 17 },
  narrowLabel: { fontSize: 10 },
});
