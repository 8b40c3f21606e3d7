import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Surface } from '../../components/Surface';
import { useColors } from '../../theme';

const TRACK = 160;
const THUMB = 56;

export function ProgressBar({ label }: { label: string }): ReactNode {
  const { text } = useColors();
  const offset = useSharedValue(0);
  useEffect(() => {
    offset.set(withRepeat(withTiming(TRACK - THUMB, { duration: 700 }), -1, true));
  }, [offset]);
  const sweep = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <Surface accessible role="progressbar" aria-label={label} ground="fill" style={styles.track}>
      <Animated.View style={[styles.thumb, { backgroundColor: text }, sweep]} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK, borderRadius: 2 },
  thumb: { width: THUMB, height: 3, borderRadius: 2 },
});
