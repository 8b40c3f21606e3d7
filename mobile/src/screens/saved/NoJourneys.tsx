import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useJourneys } from '../../context/JourneysContext';
import { useLocale } from '../../i18n';

/** What stands in place of the list: journeys still being read, unreadable ones, or truly none. */
export function NoJourneys({ onPlanTrip }: { onPlanTrip: () => void }): ReactNode {
  const { t } = useLocale();
  const { status, unreadableCount, reload } = useJourneys();
  if (status === 'loading') {
    return [1, 2, 3].map(key => <Card key={key} style={styles.placeholder} />);
  }
  if (status === 'unreadable' || unreadableCount > 0) {
    return (
      <EmptyState icon="alert-outline" title={t('saved.unreadable')} text={t('saved.untouched')}>
        <Button label={t('common.retry')} onPress={() => void reload()} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="bookmark-outline" title={t('saved.empty')} text={t('saved.emptyHint')}>
      <Button label={t('saved.planTrip')} onPress={onPlanTrip} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ placeholder: { height: 104 } });
