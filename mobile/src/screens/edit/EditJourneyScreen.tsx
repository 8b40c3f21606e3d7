import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Dock } from '../../components/Dock';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { showToast } from '../../components/Toasts';
import { useJourneys } from '../../context/JourneysContext';
import { usePreparedList } from '../../context/PricesContext';
import { useLocale } from '../../i18n';
import type { Journey } from '../../lib/journey';
import type { StackProps } from '../../navigation/routes';
import { layout } from '../../theme';
import { FaultPointer } from '../calculator/FaultPointer';
import { TripFields } from '../calculator/TripFields';
import { useTripForm } from '../calculator/useTripForm';
import { CategoryChips } from '../shared/CategoryChips';
import { JourneyFields } from '../shared/JourneyFields';
import { SaveProblem } from '../shared/SaveProblem';
import { useJourneyForm } from '../shared/useJourneyForm';
import { LeaveGuard } from './LeaveGuard';

/** A longer name would take several lines in the title size. */
const LONGEST_TITLE = 18;

export function EditJourneyScreen({ route }: StackProps<'EditJourney'>): ReactNode {
  const journey = useJourneys().journeys.find(({ id }) => id === route.params.journeyId);
  if (!journey) {
    throw new Error('Only a listed journey can be edited');
  }
  return <JourneyEditor journey={journey} />;
}

function JourneyEditor({ journey }: { journey: Journey }): ReactNode {
  const { t } = useLocale();
  const list = usePreparedList();
  const editor = useTripForm(journey, journey.names);
  const form = useJourneyForm(journey);
  const [categories, setCategories] = useState(journey.categories);
  const [finished, setFinished] = useState(false);
  const typed = JSON.stringify([editor.input, form.name, form.times, categories]);
  const [untouched] = useState(typed);

  const save = (): void => {
    if (editor.input) {
      form.save(editor.input, categories, () => {
        setFinished(true);
        showToast(t('journey.saved'));
      });
    }
  };

  return (
    <Screen>
      <Header title={journey.name} compact={journey.name.length > LONGEST_TITLE} />
      <Page>
        <TripFields editor={editor} />
        <Divider />
        <JourneyFields form={form} />
        <Section title={t('journey.categories')}>
          <View style={layout.wrap}>
            <Chip
              role="checkbox"
              label={t('results.all')}
              selected={categories.length === 0}
              onPress={() => setCategories([])}
            />
            <CategoryChips
              vehicles={[...list.vehicles.values()]}
              chosen={categories}
              onChange={setCategories}
            />
          </View>
        </Section>
      </Page>
      <Dock>
        <FaultPointer faults={editor.faults} />
        <SaveProblem of={form.saving} />
        <ButtonRow>
          <Button variant="outlined" label={t('common.cancel')} onPress={() => setFinished(true)} />
          <Button
            label={t('journey.saveChanges')}
            disabled={!editor.input || !form.valid}
            onPress={save}
          />
        </ButtonRow>
      </Dock>
      <LeaveGuard unsaved={typed !== untouched} finished={finished} />
    </Screen>
  );
}
