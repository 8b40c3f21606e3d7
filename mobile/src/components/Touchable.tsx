import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

export function pressFeedback({ pressed }: { pressed: boolean }): StyleProp<ViewStyle> {
  return pressed && styles.pressed;
}

export function Touchable({ style, ...rest }: Props): ReactNode {
  return <Pressable role="button" style={state => [style, pressFeedback(state)]} {...rest} />;
}

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
