import { useRef, type ReactNode } from 'react';
import { Platform, type TextInput } from 'react-native';
import { Badges } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { SheetBody } from '../../components/SheetBody';
import { showToast } from '../../components/Toasts';
import { usePriceList } from '../../context/PricesContext';
import { useLocale } from '../../i18n';
import { onlyCategories, tripTitle } from '../../i18n/phrases';
import type { TripInput } from '../../lib/journey';
import { JourneyFields } from './JourneyFields';
import { SaveProblem } from './SaveProblem';
import { useJourneyForm } from './useJourneyForm';

interface Props {
  input: TripInput;
  categories?: string[];
  onClosed: () => void;
}

export function SaveJourneySheet({ input, categories = [], onClosed }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const list = usePriceList();
  const sheet = useRef<SheetHandle>(null);
  const nameField = useRef<TextInput>(null);
  const form = useJourneyForm();
  const facts = [tripTitle(locale, input.trip), ...onlyCategories(locale, list, categories)];

  const save = (): void =>
    form.save(input, categories, () => sheet.current?.close(() => showToast(t('journey.saved'))));

  return (
    <Sheet
      ref={sheet}
      title={t('journey.save')}
      holdsTyping={form.name !== ''}
      // A phone can focus the field only now; a browser has not even drawn it yet.
      onOpen={() => nameField.current?.focus()}
      onClosed={onClosed}
      actions={<Button label={t('journey.confirm')} onPress={save} />}>
      <SheetBody>
        <SaveProblem of={form.saving} />
        <Badges badges={facts.map(text => ({ text }))} />
        <JourneyFields
          form={form}
          ref={nameField}
          autoFocus={Platform.OS === 'web'}
          onSubmitEditing={save}
        />
      </SheetBody>
    </Sheet>
  );
}
