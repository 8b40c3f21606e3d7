import type { ReactNode } from 'react';
import { Hint } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/Toasts';
import { usePriceList, useUpdates } from '../../context/PricesContext';
import { useSettled } from '../../hooks/useSettled';
import { useLocale } from '../../i18n';
import { SettingsButton } from '../shared/SettingsButton';
import { Review } from './Review';
import { VersionCard } from './VersionCard';

export function UpdatesScreen(): ReactNode {
  const { t } = useLocale();
  const { version } = usePriceList();
  const { pending, problem, checking, applying, check, apply } = useUpdates();
  const settled = useSettled(pending?.version);
  const applyFailed = problem === 'applyFailed';

  const install = async (): Promise<void> => {
    if (await apply()) {
      showToast(t('updates.applied'));
    }
  };

  return (
    <Screen>
      <Header title={t('tabs.Updates')} action={<SettingsButton />} />
      {pending ? (
        <Review pending={pending} />
      ) : (
        <Page>
          <VersionCard />
        </Page>
      )}
      <Dock>
        {applyFailed && <Problem text={t('updates.applyFailed', { version })} />}
        {pending && !applyFailed && <Hint centred>{t('updates.afterApply')}</Hint>}
        <ButtonRow inert={pending !== null && !settled}>
          <Button
            variant={pending ? 'outlined' : 'primary'}
            label={t('updates.check')}
            busy={checking}
            onPress={() => void check()}
          />
          {pending && (
            <Button
              label={t(applyFailed ? 'common.retry' : 'updates.apply')}
              busy={applying}
              onPress={() => void install()}
            />
          )}
        </ButtonRow>
      </Dock>
    </Screen>
  );
}
