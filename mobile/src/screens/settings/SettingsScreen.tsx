import { enabledProviders } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { BottomSpace, Dock } from '../../components/Dock';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Problem } from '../../components/Problem';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { TextLink } from '../../components/TextLink';
import { usePreferences } from '../../context/PreferencesContext';
import { usePreparedList } from '../../context/PricesContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useLocale } from '../../i18n';
import { toggled } from '../../lib/toggled';
import type { StackProps } from '../../navigation/routes';
import { PriceCaveats } from '../shared/PriceCaveats';
import { SaveProblem } from '../shared/SaveProblem';
import { About } from './About';
import { DisplaySettings } from './DisplaySettings';
import { ProviderCard } from './ProviderCard';

export function SettingsScreen({ navigation }: StackProps<'Settings'>): ReactNode {
  const { t } = useLocale();
  const list = usePreparedList();
  const { status, preferences, update, reload } = usePreferences();
  const saving = useAttempt();

  return (
    <Screen>
      <Header title={t('settings.title')} onBack={() => navigation.goBack()} />
      <Page>
        <Section title={t('settings.providers')}>
          <PriceCaveats />
          {status === 'unreadable' && (
            <TextLink label={t('common.retry')} onPress={() => void reload()} />
          )}
          {list.providers.map(provider => (
            <ProviderCard
              key={provider.source.id}
              provider={provider}
              onToggle={(among, id) =>
                saving.run(update(current => ({ [among]: toggled(current[among], id) })))
              }
            />
          ))}
          {enabledProviders(list, preferences).length === 0 && (
            <Problem tone="warning" text={t('settings.allOff')} />
          )}
        </Section>
        <DisplaySettings
          preferences={preferences}
          onChange={change => saving.run(update(() => change))}
        />
        <About />
        <BottomSpace />
      </Page>
      {saving.status === 'failed' && (
        <Dock>
          <SaveProblem of={saving} />
        </Dock>
      )}
    </Screen>
  );
}
