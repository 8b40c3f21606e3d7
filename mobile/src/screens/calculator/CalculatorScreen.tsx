import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Chip, ChipLine } from '../../components/Chip';
import { Header } from '../../components/Header';
import { Problem } from '../../components/Notice';
import { Dock, Page, Screen } from '../../components/Screen';
import { useLastTrip } from '../../context/LastTripContext';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useLocale } from '../../i18n';
import { formOfLink } from '../../lib/tripLink';
import { durationText } from '../../lib/typed';
import type { TabProps } from '../../navigation/routes';
import { SaveJourneySheet } from '../shared/SaveJourneySheet';
import { SettingsButton } from '../shared/SettingsButton';
import { PRESETS } from './presets';
import { TripFields } from './TripFields';
import { useTripForm } from './useTripForm';

export function CalculatorScreen({ navigation, route }: TabProps<'Calculator'>): ReactNode {
  const { t } = useLocale();
  const lastTrip = useLastTrip();
  const editor = useTripForm(lastTrip.initial ?? { mode: 'simple', trip: PRESETS[0].trip });
  const { input, change } = editor;
  const typing = useKeyboardShown();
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
      </Page>
      <Dock>
        {/* Above a keyboard, a small phone needs this room for the field and its error. */}
        {!typing && (
          <ChipLine>
            {PRESETS.map(({ name, trip: { durationMin, distanceKm } }) => (
              <Chip
                key={name}
                label={t(`calculator.presets.${name}`)}
                selected={
                  input?.trip.durationMin === durationMin && input.trip.distanceKm === distanceKm
                }
                onPress={() =>
                  change({ duration: durationText(durationMin), km: String(distanceKm) })
                }
              />
            ))}
          </ChipLine>
        )}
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
