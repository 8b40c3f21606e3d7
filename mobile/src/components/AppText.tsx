import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPE, useColors, type Tone } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

/** Beyond this, one word or one price in the display sizes is wider than a phone. */
const DISPLAY_SCALE_LIMIT = 1.3;

export function AppText({
  variant = 'body',
  tone = 'text',
  centred,
  style,
  ...rest
}: AppTextProps): ReactNode {
  const color = useColors()[tone];
  const isDisplay = variant === 'hero' || variant === 'title';
  return (
    <Text
      aria-level={rest.role === 'heading' ? 1 : undefined}
      maxFontSizeMultiplier={isDisplay ? DISPLAY_SCALE_LIMIT : undefined}
      style={[styles.text, TYPE[variant], { color }, centred && styles.centred, style]}
      {...rest}
    />
  );
}

/** Secondary text. */
export function Hint(props: AppTextProps): ReactNode {
  return <AppText variant="small" tone="muted" {...props} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
});
