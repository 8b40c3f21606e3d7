import { adviseMonth } from '@mennyi/pricing';
import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BottomSpace } from '../../components/Dock';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useJourneys } from '../../context/JourneysContext';
import { usePreparedList } from '../../context/PricesContext';
import { useProfile } from '../../hooks/useEstimates';
import { useLocale } from '../../i18n';
import { tripOf } from '../../lib/journey';
import type { StackProps } from '../../navigation/routes';
import { layout, SPACE } from '../../theme';
import { PriceCaveats } from '../shared/PriceCaveats';
import { HabitCard } from './HabitCard';
import { MonthSummary } from './MonthSummary';

export function MyMonthScreen({ navigation }: StackProps<'MyMonth'>): ReactNode {
  const { t } = useLocale();
  const { journeys } = useJourneys();
  const list = usePreparedList();
  const profile = useProfile();
  const advice = useMemo(() => {
    const habits = journeys.map(journey => ({ ...journey, trip: tripOf(journey) }));
    return adviseMonth(list, habits, profile);
  }, [list, journeys, profile]);

  const top = (
    <View style={styles.top}>
      <PriceCaveats />
      {journeys.some(journey => journey.timesPerMonth > 0) ? (
        <MonthSummary advice={advice} />
      ) : (
        <AppText>{t('month.emptyHint')}</AppText>
      )}
      <Section title={t('month.journeys')} />
    </View>
  );

  return (
    <Screen>
      <Header title={t('month.title')} onBack={() => navigation.goBack()} />
      <FlatList
        data={journeys}
        initialNumToRender={4}
        contentContainerStyle={layout.list}
        keyboardShouldPersistTaps="handled"
        // On Android, clipping would take the focus from a field that the keyboard pushes away.
        removeClippedSubviews={false}
        ListHeaderComponent={top}
        ListFooterComponent={BottomSpace}
        renderItem={({ item, index }) => (
          <HabitCard
            journey={item}
            today={advice.today.rows[index] ?? null}
            best={advice.best.rows[index] ?? null}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { gap: SPACE.l } });
