import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useJourneys } from '../../context/JourneysContext';
import { usePreferences } from '../../context/PreferencesContext';
import { useLocale } from '../../i18n';
import { tripTitle } from '../../i18n/phrases';
import { tripOf } from '../../lib/journey';
import type { StackProps } from '../../navigation/routes';
import { layout } from '../../theme';
import { SettingsButton } from '../shared/SettingsButton';
import { useShare } from '../shared/useShare';
import { listItems, type ListItem } from './listItems';
import { ResultRow } from './ResultRow';
import { ResultsDock } from './ResultsDock';
import { ResultsTop } from './ResultsTop';
import { useResults } from './useResults';

export function ResultsScreen({ navigation, route }: StackProps<'Results'>): ReactNode {
  const { input, journeyId } = route.params;
  const locale = useLocale();
  const { t } = locale;
  const { sortBy } = usePreferences().preferences;
  const journey = useJourneys().journeys.find(({ id }) => id === journeyId);
  const trip = useMemo(() => tripOf(input), [input]);
  const results = useResults(trip, journey);
  const { rows, hero, pricedTrip } = results;
  const sharing = useShare(results.names);

  const items = useMemo(() => {
    const others = rows.filter(row => row !== hero);
    return listItems(others, sortBy, t('results.unavailable'));
  }, [rows, hero, sortBy, t]);

  // A longer trip has its own winner, which is at the top.
  const scroller = useRef<FlatList<ListItem>>(null);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [pricedTrip]);

  return (
    <Screen>
      <Header
        compact
        title={tripTitle(locale, trip)}
        subtitle={journey?.name}
        onBack={() => navigation.goBack()}
        action={
          <>
            <IconButton
              icon="share-variant-outline"
              label={t('share.action')}
              onPress={() => sharing.share(pricedTrip, rows)}
            />
            <SettingsButton />
          </>
        }
      />
      <FlatList
        ref={scroller}
        data={items}
        keyExtractor={item => item.row.vehicle.id}
        initialNumToRender={4}
        windowSize={11}
        // On Android, clipping the header would take the open Cars sheet with it.
        removeClippedSubviews={false}
        contentContainerStyle={layout.list}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={<ResultsTop results={results} journey={journey} />}
        renderItem={({ item: { row, heading } }) => (
          <View style={[layout.listItem, layout.stack]}>
            {heading !== undefined && <Section title={heading} />}
            <ResultRow row={row} results={results} />
          </View>
        )}
      />
      <ResultsDock input={input} trip={trip} results={results}>
        <Problem text={sharing.problem} />
      </ResultsDock>
    </Screen>
  );
}
