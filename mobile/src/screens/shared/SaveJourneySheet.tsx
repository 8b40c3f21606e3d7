import { useRef, type ReactNode } from 'react';
import { Badges } from '../../components/Badges';
import { Button } from '../../components/Button';
import { Sheet, SheetBody, type SheetHandle } from '../../components/Sheet';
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
  const form = useJourneyForm();
  const facts = [tripTitle(locale, input.trip), ...onlyCategories(locale, list, categories)];

  const save = (): void =>
    form.save(input, categories, () => sheet.current?.close(() => showToast(t('journey.saved'))));

  return (
    <Sheet
      ref={sheet}
      title={t('journey.save')}
      onClosed={onClosed}
      actions={<Button label={t('journey.confirm')} onPress={save} />}>
      <SheetBody>
        <SaveProblem of={form.saving} />
        <Badges badges={facts.map(text => ({ text }))} />
        <JourneyFields form={form} autoFocus onSubmitEditing={save} />
      </SheetBody>
    </Sheet>
  );
}
