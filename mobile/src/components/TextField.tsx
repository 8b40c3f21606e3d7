import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useLocale } from '../i18n';
import { layout, RADIUS, SIZE, SPACE, TYPE, useColors, useScheme } from '../theme';
import { Hint } from './AppText';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** What screen readers add after the label. */
  about?: string;
  /** Shown inside the field, which then leaves its label to the section's heading. */
  unit?: string;
  invalid?: boolean;
}

export function TextField({
  label,
  unit,
  about = unit,
  invalid = false,
  onBlur,
  style,
  ...rest
}: TextFieldProps): ReactNode {
  const { t } = useLocale();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const borderColor = invalid ? colors.danger : focused ? colors.text : colors.outline;
  return (
    <View style={layout.tight}>
      {unit === undefined && <Hint aria-hidden>{label}</Hint>}
      <TextInput
        aria-label={about ? `${label}, ${about}` : label}
        aria-invalid={invalid}
        // On iOS this also puts a Done button above number pads, which have no return key.
        returnKeyType="done"
        inputAccessoryViewButtonLabel={t('common.done')}
        keyboardAppearance={useScheme()}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          (focused || invalid) && styles.marked,
          unit !== undefined && styles.beforeUnit,
          rest.value === '' && styles.empty,
          { borderColor, color: colors.text },
          style,
        ]}
        {...rest}
      />
      {unit !== undefined && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.unit]}>
          <Hint>{unit}</Hint>
        </View>
      )}
    </View>
  );
}

/** Shares a `layout.fields` row equally with its neighbours. */
export function NumberField(props: TextFieldProps): ReactNode {
  return (
    <View style={layout.grow}>
      <TextField inputMode="decimal" selectTextOnFocus autoCorrect={false} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    // No line height: on iOS it pushes a field's text off centre.
    fontFamily: TYPE.large.fontFamily,
    fontSize: TYPE.large.fontSize,
    minHeight: SIZE.control,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  marked: { borderWidth: 2, paddingHorizontal: SPACE.l - 1 },
  unit: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACE.l,
    pointerEvents: 'none',
  },
  beforeUnit: { paddingRight: SIZE.control },
  empty: { fontFamily: TYPE.body.fontFamily },
});
