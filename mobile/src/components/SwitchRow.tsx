import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { layout, useColors } from '../theme';
import { AppText, Hint } from './AppText';

interface Props {
  label: string;
  hint?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, leading, value, onChange }: Props): ReactNode {
  const { text, outline, divider } = useColors();
  const paint = {
    trackColor: { true: outline, false: divider },
    ios_backgroundColor: divider,
    thumbColor: value ? text : outline,
    activeThumbColor: text,
  };
  return (
    <View style={layout.row}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={[layout.grow, layout.touchRow]}>
        {leading}
        <View style={layout.grow}>
          <AppText variant={leading ? 'strong' : 'body'}>{label}</AppText>
          {hint !== undefined && <Hint>{hint}</Hint>}
        </View>
      </Pressable>
      <Switch
        // Switch doesn't pass `aria-label` on to a phone.
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        onValueChange={onChange}
        style={styles.switch}
        {...paint}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switch: Platform.select({ web: { width: 48, height: 28 }, default: { alignSelf: 'center' } }),
});
