import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { useLocale } from '../../i18n';
import { useStack } from '../../navigation/routes';

interface Props {
  title: string;
  wayBack: string;
  onPress: () => void;
}

function Failure({ title, wayBack, onPress }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <Screen>
      <Page>
        <EmptyState icon="alert-outline" title={title} text={t('crash.text')}>
          <Button label={wayBack} onPress={onPress} />
        </EmptyState>
      </Page>
    </Screen>
  );
}

export function AppFailure({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useLocale();
  return (
    <Failure title={t('crash.title')} wayBack={t('crash.restart')} onPress={resetErrorBoundary} />
  );
}

export function TripFailure(): ReactNode {
  const { t } = useLocale();
  const stack = useStack();
  return (
    <Failure
      title={t('results.failed')}
      wayBack={t('results.editTrip')}
      onPress={() => stack.popToTop()}
    />
  );
}
