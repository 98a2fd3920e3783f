import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '@/theme';
import { Icon, Row, Tap, Text, type IconName } from '../ui';

/** Without a blur, text showing through the bar would muddle its labels. */
const CAN_BLUR = Platform.OS === 'ios';

export interface TabSpec {
  /** The route's file name. */
  name: string;
  title: string;
  icon: IconName;
}

/** The pill that floats over the bottom of each tab. */
export function TabBar({ tabs, state, navigation, insets }: BottomTabBarProps & { tabs: TabSpec[] }) {
  const palette = usePalette();
  return (
    <View style={[styles.float, { bottom: insets.bottom + 8, boxShadow: `0 12px 32px ${palette.shadow}` }]}>
      {CAN_BLUR && <BlurView intensity={40} style={[StyleSheet.absoluteFill, styles.clip]} />}
      <Row
        role="tablist"
        gap={0}
        style={[
          styles.bar,
          { backgroundColor: CAN_BLUR ? `${palette.bar}E0` : palette.bar, borderColor: palette.barEdge },
        ]}
      >
        {tabs.map(({ name, title, icon }) => {
          const active = state.routes[state.index]?.name === name;
          return (
            <Tap
              key={name}
              role="tab"
              aria-selected={active}
              feel="select"
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.mark, styles.clip, active && { backgroundColor: palette.ink }]}>
                <Icon name={icon} size={21} colour={active ? 'onInk' : 'soft'} />
              </View>
              <Text variant="caption" colour={active ? 'ink' : 'soft'} numberOfLines={1} maxFontSizeMultiplier={1.15}>
                {title}
              </Text>
            </Tap>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', left: 14, right: 14, borderRadius: RADIUS.full },
  clip: { borderRadius: RADIUS.full, overflow: 'hidden' },
  bar: { minHeight: 64, paddingHorizontal: 8, borderWidth: 1, borderRadius: RADIUS.full },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  mark: { paddingHorizontal: 12, paddingVertical: 4 },
});
