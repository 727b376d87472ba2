import type { LucideIcon } from 'lucide-react-native';
import { View, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { RADIUS, TAB_BAR_HEIGHT } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/typography';
import { useBottomOffsets } from '@/hooks/use-bottom-offsets';
import { createThemedStyles, useColors } from '@/hooks/use-colors';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useSpringTransition } from './use-spring-transition';

type Tab = { name: string; label: string; icon: LucideIcon };

type Props = { tabs: Tab[]; selectedIndex: number; onSelect: (name: string) => void };

export function TabBar({ tabs, selectedIndex, onSelect }: Props) {
  const styles = useStyles();
  const offsets = useBottomOffsets();
  const isNarrow = useIsNarrowWindow();
  const springTransition = useSpringTransition();
  const pillPosition: ViewStyle = {
    width: `${100 / tabs.length}%`,
    transform: [{ translateX: `${selectedIndex * 100}%` }],
  };

  return (
    <>
      <BottomFade height={offsets.accessory} />
      <View style={[styles.capsule, isNarrow && styles.narrowCapsule, { bottom: offsets.tabBar }]}>
        <View role="tablist" style={styles.tabs}>
          <Animated.View style={[styles.pill, pillPosition, springTransition]} />
          {tabs.map((tab, index) => (
            <TabButton key={tab.name} tab={tab} isSelected={index === selectedIndex} onSelect={onSelect} />
          ))}
        </View>
      </View>
    </>
  );
}

function TabButton({ tab, isSelected, onSelect }: Pick<Props, 'onSelect'> & { tab: Tab; isSelected: boolean }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const color = isSelected ? 'onPrimary' : 'onTabBar';
  return (
    <Touchable role="tab" aria-selected={isSelected} onPress={() => onSelect(tab.name)} style={styles.tab}>
      <Icon icon={tab.icon} size={22} color={color} />
      <Text
        variant="caption"
        weight="bold"
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALES.tabBar}
        style={isNarrow && styles.narrowLabel}
      >
        {tab.label}
      </Text>
    </Touchable>
  );
}

/** Keeps the content that scrolls beneath the capsule from competing with it and with the home indicator. */
function BottomFade({ height }: { height: number }) {
  const styles = useStyles();
  const { background } = useColors();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="bottom-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={background} stopOpacity={0} />
            <Stop offset={0.45} stopColor={background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#bottom-fade)" />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  capsule: {
    position: 'absolute',
    left: 16,
    right: 16,
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderRadius: RADIUS.full,
    backgroundColor: colors.tabBar,
  },
  narrowCapsule: { left: 6, right: 6 },
  narrowLabel: { fontSize: 11 },
  tabs: { flex: 1, flexDirection: 'row' },
  pill: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primary,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
}));
