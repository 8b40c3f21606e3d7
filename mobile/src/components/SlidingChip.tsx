import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Inverse, layout, RADIUS, SPRING } from '../theme';
import { Surface } from './Surface';

interface Props {
  index: number;
  count: number;
}

/** The inverse pill that slides behind the chosen one of several equal siblings. */
export function SlidingChip({ index, count }: Props): ReactNode {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(`${index * 100}%` as const, SPRING.chip) }],
  }));
  return (
    <Animated.View style={[styles.track, { width: `${100 / count}%` }, slide]}>
      <Inverse>
        <Surface ground="page" style={[layout.grow, styles.chip]} />
      </Inverse>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  chip: { borderRadius: RADIUS.pill },
});
