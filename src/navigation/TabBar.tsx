import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Mark } from '../components/Mark';
import { Tappable } from '../components/Tappable';
import { radius, space, themedStyles, touch, useTight, useZoomedIn } from '../theme/theme';
import { BAR_TEXT } from './barText';
import { TABS, type TabName } from './destinations';
import { NoticeCount } from './NoticeCount';

interface TabBarProps {
  tabs: readonly TabName[];
  current: string;
  /** Down the side instead of along the bottom. */
  rail: boolean;
  onOpen: (tab: TabName) => void;
}

const ROOM_FOR_MARK = 420;

export function TabBar({ tabs, current, rail, onOpen }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const zoomedIn = useZoomedIn();
  const tight = useTight();
  const { height } = useWindowDimensions();
  return (
    <View role="navigation" style={rail ? styles.rail : [styles.bar, { paddingBottom: bottom }]}>
      {rail && height >= ROOM_FOR_MARK && (
        <View style={styles.mark}>
          <Mark size={48} />
        </View>
      )}
      <View role="tablist" style={rail ? styles.railTabs : styles.barTabs}>
        {tabs.map((name) => {
          const { title, icon, activeIcon } = TABS[name];
          const active = name === current;
          const tone = active ? 'brand' : undefined;
          return (
            <Tappable
              key={name}
              role="tab"
              label={title}
              selected={active}
              repeatable
              onPress={() => onOpen(name)}
              style={[styles.tab, rail && styles.railTab, zoomedIn && styles.squeezed]}
            >
              <View style={[styles.pill, active && styles.activePill, zoomedIn && styles.smallPill]}>
                <Icon name={active ? activeIcon : icon} size={22} tone={tone} soft />
                {name === 'MyTasks' && <NoticeCount />}
              </View>
              <AppText
                {...BAR_TEXT}
                {...(tight && { maxFontSizeMultiplier: 1.1 })}
                adjustsFontSizeToFit
                tone={tone}
                soft
                style={styles.title}
              >
                {title}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ color, tone }) => ({
  bar: { borderTopWidth: 1, borderColor: color.rule, backgroundColor: color.surface },
  barTabs: { flexDirection: 'row' },
  rail: { width: 96, gap: space[4], borderRightWidth: 1, borderColor: color.rule },
  railTabs: { flexShrink: 1 },
  railTab: { height: 68, minHeight: touch.normal },
  mark: { height: 64, alignItems: 'center', justifyContent: 'center' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    outlineOffset: -3,
  },
  pill: { width: 52, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.chip },
  squeezed: { flexBasis: 0, minWidth: 0 },
  smallPill: { width: 32 },
  activePill: { backgroundColor: tone.brand.tint },
  title: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
}));
