import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Problem } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useJourneys } from '../../context/JourneysContext';
import { usePreferences } from '../../context/PreferencesContext';
import { usePriceList } from '../../context/PricesContext';
import { useLocale } from '../../i18n';
import { tripExtras, tripTitle } from '../../i18n/phrases';
import { tripOf } from '../../lib/journey';
import { namesOf } from '../../lib/names';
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
  const list = usePriceList();
  const { sortBy } = usePreferences().preferences;
  const journey = useJourneys().journeys.find(({ id }) => id === journeyId);
  const trip = useMemo(() => tripOf(input), [input]);
  const results = useResults(trip, journey?.categories);
  const { rows, hero, pricedTrip } = results;
  const sharing = useShare();

  const items = useMemo(() => {
    const others = rows.filter(row => row !== hero);
    return listItems(others, sortBy, t('results.unavailable'));
  }, [rows, hero, sortBy, t]);

  // A longer trip has its own winner, which is at the top.
  const scroller = useRef<FlatList<ListItem>>(null);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [pricedTrip]);

  const extras = tripExtras(locale, trip, namesOf(list, trip, journey?.names));
  return (
    <Screen>
      <Header
        compact
        title={tripTitle(locale, trip)}
        subtitle={(journey ? [journey.name, ...extras] : extras).join(' · ')}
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
