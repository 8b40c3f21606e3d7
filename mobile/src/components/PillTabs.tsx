import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Inverse, layout, RADIUS, SCALE_LIMIT, SHADOW, SIZE, ThemeScope } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { SlidingChip } from './SlidingChip';
import { Surface } from './Surface';
import { Touchable } from './Touchable';

export interface PillTab {
  label: string;
  icon: IconName;
  /** Puts a dot on the tab, and is what screen readers say for it. */
  news?: string;
  onPress: () => void;
}

const PADDING = 5;
// VoiceOver has no word for a tab, and would read it as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function PillTabs({ tabs, current }: { tabs: PillTab[]; current: number }): ReactNode {
  return (
    <ThemeScope value="light">
      <Surface ground="page" border="divider" style={styles.pill}>
        <View role="tablist" style={styles.tabs}>
          <SlidingChip index={current} count={tabs.length} />
          {tabs.map(({ label, icon, news, onPress }, index) => (
            <Touchable
              key={icon}
              role={TAB_ROLE}
              aria-selected={index === current}
              aria-label={news ? `${label}, ${news}` : label}
              onPress={onPress}
              style={[layout.grow, layout.centred]}>
              <Inverse when={index === current}>
                <View>
                  <Icon name={icon} />
                  {news !== undefined && <Surface ground="danger" style={styles.dot} />}
                </View>
                <AppText variant="badge" maxFontSizeMultiplier={SCALE_LIMIT}>
                  {label}
                </AppText>
              </Inverse>
            </Touchable>
          ))}
        </View>
      </Surface>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  pill: {
    padding: PADDING - 1,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    boxShadow: SHADOW.tabBar,
  },
  tabs: { flexDirection: 'row', minHeight: SIZE.tabBar - 2 * PADDING },
  dot: { position: 'absolute', top: 0, right: -6, width: 10, height: 10, borderRadius: 5 },
});
