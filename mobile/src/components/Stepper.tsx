import { formatTyped, type Range } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n';
import { typedNumber } from '../lib/typed';
import { layout, RADIUS, SIZE, SPACE } from '../theme';
import { AppText } from './AppText';
import { Surface } from './Surface';
import { NumberField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  range: Range;
  step: number;
}

/** A number field between a minus and a plus button. */
export function Stepper({ range, step, ...field }: Props): ReactNode {
  const { language } = useLocale();
  const current = typedNumber(field.value, range, 0);

  const button = (label: string, by: number): ReactNode => {
    const stepped = Number(((current ?? 0) + by).toFixed(range.decimals));
    const next = Math.min(Math.max(stepped, range.min), range.max);
    const off = current === null || next === current;
    return (
      <Touchable
        aria-label={`${label} ${field.unit ?? field.about ?? field.label}`}
        disabled={off}
        onPress={() => field.onChangeText(formatTyped(next, language))}>
        <Surface border={off ? 'divider' : 'outline'} style={[layout.centred, styles.button]}>
          <AppText variant="strong" tone={off ? 'muted' : 'text'}>
            {label}
          </AppText>
        </Surface>
      </Touchable>
    );
  };

  return (
    <View style={layout.fields}>
      {button(`−${step}`, -step)}
      <NumberField {...field} />
      {button(`+${step}`, step)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.control,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
});
