import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { BottomSpace } from '../../components/Dock';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { TextLink } from '../../components/TextLink';
import { useJourneys } from '../../context/JourneysContext';
import { useLocale } from '../../i18n';
import type { Journey } from '../../lib/journey';
import type { TabProps } from '../../navigation/routes';
import { layout } from '../../theme';
import { PriceCaveats } from '../shared/PriceCaveats';
import { SettingsButton } from '../shared/SettingsButton';
import type { JourneyAction } from './journeyActions';
import { JourneyCard } from './JourneyCard';
import { JourneySheet } from './JourneySheet';
import { NoJourneys } from './NoJourneys';

export function SavedScreen({ navigation }: TabProps<'Saved'>): ReactNode {
  const { t } = useLocale();
  const { journeys, unreadableCount, reload } = useJourneys();
  const [sheet, setSheet] = useState<{ journey: Journey; startAt: 'menu' | 'delete' } | null>(null);

  const act = (action: JourneyAction | 'open' | 'menu', journey: Journey): void => {
    const { id: journeyId, mode, trip } = journey;
    if (action === 'open') {
      navigation.navigate('Results', { input: { mode, trip }, journeyId });
    } else if (action === 'edit') {
      navigation.navigate('EditJourney', { journeyId });
    } else {
      setSheet({ journey, startAt: action });
    }
  };

  const top = (
    <View style={layout.stack}>
      <ActionRow
        label={t('month.title')}
        hint={t('month.invitation')}
        onPress={() => navigation.navigate('MyMonth')}
      />
      <PriceCaveats />
      {unreadableCount > 0 && (
        <View>
          <Problem text={t('saved.someUnreadable', { count: unreadableCount })} />
          <TextLink label={t('common.retry')} onPress={() => void reload()} />
        </View>
      )}
    </View>
  );

  return (
    <Screen>
      <Header title={t('saved.title')} action={<SettingsButton />} />
      {journeys.length > 0 ? (
        <FlatList
          data={journeys}
          initialNumToRender={6}
          contentContainerStyle={layout.list}
          ListHeaderComponent={top}
          ListFooterComponent={BottomSpace}
          renderItem={({ item }) => <JourneyCard journey={item} onAction={act} />}
        />
      ) : (
        <Page>
          <NoJourneys onPlanTrip={() => navigation.navigate('Calculator')} />
          <BottomSpace />
        </Page>
      )}
      {sheet && (
        <JourneySheet
          {...sheet}
          onEdit={() => act('edit', sheet.journey)}
          onClosed={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
