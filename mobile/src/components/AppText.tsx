import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { SCALE_LIMIT, TYPE, useColors, type Tone } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centred?: boolean;
}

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
      maxFontSizeMultiplier={isDisplay ? SCALE_LIMIT : undefined}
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
