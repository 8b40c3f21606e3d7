import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from '../../components/AppText';
import { Problem } from '../../components/Problem';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useLocale } from '../../i18n';
import { MAX_NAME_LENGTH, nameLength } from '../../lib/journey';
import { layout } from '../../theme';
import { TimesField } from './TimesField';
import type { JourneyForm } from './useJourneyForm';

interface Props extends Pick<TextFieldProps, 'ref' | 'autoFocus' | 'onSubmitEditing'> {
  form: JourneyForm;
}

export function JourneyFields({ form, ...nameField }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <View style={layout.stack}>
      <TextField
        label={t('journey.name')}
        placeholder={t('journey.namePlaceholder')}
        value={form.name}
        onChangeText={form.setName}
        invalid={form.problem !== null}
        {...nameField}
      />
      <View style={layout.row}>
        <View style={layout.grow}>
          {form.problem && (
            <Problem text={t(`journey.${form.problem}`, { max: MAX_NAME_LENGTH })} />
          )}
        </View>
        <Hint tone={form.problem === 'tooLong' ? 'danger' : 'muted'}>
          {`${nameLength(form.name)}/${MAX_NAME_LENGTH}`}
        </Hint>
      </View>
      <TimesField value={form.times} onChange={form.setTimes} />
      <Hint>{t('journey.timesHint')}</Hint>
    </View>
  );
}
