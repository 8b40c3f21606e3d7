import type { ReactNode } from 'react';
import { Problem } from '../../components/Problem';
import type { Attempt } from '../../hooks/useAttempt';
import { useLocale } from '../../i18n';

export function SaveProblem({ of }: { of: Attempt }): ReactNode {
  const { t } = useLocale();
  return of.status === 'failed' && <Problem text={t('common.saveFailed')} />;
}
