import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { useLastTrip } from '../../context/LastTripContext';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useLocale } from '../../i18n';
import { formOfLink } from '../../lib/tripLink';
import type { TabProps } from '../../navigation/routes';
import { SaveJourneySheet } from '../shared/SaveJourneySheet';
import { SettingsButton } from '../shared/SettingsButton';
import { FaultPointer } from './FaultPointer';
import { PresetChips, PRESETS } from './PresetChips';
import { TripFields } from './TripFields';
import { useTripForm } from './useTripForm';

/** On a shorter screen, presets in the dock would cover the distance field. */
const ROOMY_HEIGHT = 620;

export function CalculatorScreen({ navigation, route }: TabProps<'Calculator'>): ReactNode {
  const { t } = useLocale();
  const lastTrip = useLastTrip();
  const editor = useTripForm(lastTrip.initial ?? { mode: 'simple', trip: PRESETS[0].trip });
  const { input, change } = editor;
  const typing = useKeyboardShown();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT && !typing;
  const [saving, setSaving] = useState(false);
  const [badLink, setBadLink] = useState(false);

  useEffect(() => {
    const linked = route.params && formOfLink(route.params);
    setBadLink(linked === null);
    if (linked) {
      change(linked);
    }
  }, [route.params, change]);

  const calculate = (): void => {
    if (input) {
      Keyboard.dismiss();
      setBadLink(false);
      lastTrip.remember(input);
      navigation.navigate('Results', { input });
    }
  };

  return (
    <Screen>
      <Header title={t('tabs.Calculator')} action={<SettingsButton />} />
      <Page>
        {badLink && <Problem text={t('calculator.badLink')} />}
        <TripFields editor={editor} />
        {!roomy && <PresetChips editor={editor} />}
      </Page>
      <Dock>
        <FaultPointer faults={editor.faults} />
        {roomy && <PresetChips editor={editor} />}
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('journey.save')}
            disabled={!input}
            onPress={() => setSaving(true)}
          />
          <Button label={t('calculator.calculate')} disabled={!input} onPress={calculate} />
        </ButtonRow>
      </Dock>
      {saving && input && <SaveJourneySheet input={input} onClosed={() => setSaving(false)} />}
    </Screen>
  );
}
