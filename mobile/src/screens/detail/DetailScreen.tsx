import type { Offer } from '@mennyi/pricing';
import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { BottomSpace, Dock } from '../../components/Dock';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { usePreferences } from '../../context/PreferencesContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useEstimates } from '../../hooks/useEstimates';
import { useLocale } from '../../i18n';
import type { StackProps } from '../../navigation/routes';
import { SaveProblem } from '../shared/SaveProblem';
import { useShare } from '../shared/useShare';
import { Alternatives } from './Alternatives';
import { Breakdown } from './Breakdown';
import { Conditions } from './Conditions';
import { Edges } from './Edges';
import { Source } from './Source';
import { Summary } from './Summary';

export function DetailScreen({ navigation, route }: StackProps<'Detail'>): ReactNode {
  const { trip, vehicleId, names } = route.params;
  const { t } = useLocale();
  const { preferences, update } = usePreferences();
  const rows = useEstimates(trip);
  const row = rows.find(({ vehicle }) => vehicle.id === vehicleId);
  const page = useRef<ScrollView>(null);
  const sharing = useShare(names);
  const holding = useAttempt();
  const goBack = (): void => navigation.goBack();

  const hold = ({ tariff }: Offer): void => {
    const plan = tariff.plan.source;
    const change = update(({ heldPlanIds, eligibility }) => ({
      heldPlanIds: [...new Set([...heldPlanIds, plan.id])],
      eligibility: [...new Set([...eligibility, ...plan.eligibility])],
    }));
    holding.run(change, () => {
      page.current?.scrollTo({ y: 0, animated: false });
      showToast(t('detail.planHeld'));
    });
  };

  return (
    <Screen>
      <Header
        compact
        title={t('detail.title')}
        onBack={goBack}
        action={
          <IconButton
            icon="share-variant-outline"
            label={t('share.action')}
            onPress={() => sharing.share(trip, rows, row)}
          />
        }
      />
      <Page ref={page}>
        {row ? (
          <>
            <Summary row={row} trip={trip} names={names} />
            <Breakdown row={row} trip={trip} />
            <Edges row={row} trip={trip} />
            <Conditions row={row} trip={trip} />
            {preferences.showAlternatives && !row.zoneNotServed && (
              <Alternatives row={row} trip={trip} onHold={hold} />
            )}
            <Source provider={row.vehicle.provider.source} />
          </>
        ) : (
          <EmptyState icon="car-off" title={t('detail.gone')}>
            <Button label={t('detail.backToResults')} onPress={goBack} />
          </EmptyState>
        )}
        <BottomSpace />
      </Page>
      {(sharing.problem !== undefined || holding.status === 'failed') && (
        <Dock>
          <Problem text={sharing.problem} />
          <SaveProblem of={holding} />
        </Dock>
      )}
    </Screen>
  );
}
