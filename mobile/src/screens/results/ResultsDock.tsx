import type { Trip } from '@mennyi/pricing';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Dock } from '../../components/Dock';
import { useLocale } from '../../i18n';
import type { TripInput } from '../../lib/journey';
import { layout } from '../../theme';
import { LongerTripSheet } from '../longer/LongerTripSheet';
import { SaveJourneySheet } from '../shared/SaveJourneySheet';
import type { Results } from './useResults';

interface Props {
  input: TripInput;
  trip: Trip;
  results: Results;
  children: ReactNode;
}

export function ResultsDock({ input, trip, results, children }: Props): ReactNode {
  const { t, duration, km } = useLocale();
  const { filter, extension, setExtension } = results;
  const [sheet, setSheet] = useState<'save' | 'longer' | null>(null);
  const onClosed = (): void => setSheet(null);
  return (
    <>
      <Dock>
        {children}
        {extension && (
          <View style={layout.row}>
            <AppText variant="strong" style={layout.grow}>
              {[
                extension.extraMin > 0 && `+${duration(extension.extraMin)}`,
                extension.extraKm > 0 && `+${km(extension.extraKm)}`,
              ]
                .filter(Boolean)
                .join(' · ')}
            </AppText>
            <Chip label={t('common.clear')} icon="close" onPress={() => setExtension(null)} />
          </View>
        )}
        <ButtonRow>
          <Button variant="outlined" label={t('journey.save')} onPress={() => setSheet('save')} />
          <Button variant="outlined" label={t('longer.title')} onPress={() => setSheet('longer')} />
        </ButtonRow>
      </Dock>
      {sheet === 'save' && (
        <SaveJourneySheet input={input} categories={filter.categories} onClosed={onClosed} />
      )}
      {sheet === 'longer' && (
        <LongerTripSheet
          trip={trip}
          filter={filter}
          initial={extension}
          onCompare={setExtension}
          onClosed={onClosed}
        />
      )}
    </>
  );
}
