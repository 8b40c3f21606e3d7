import type { ReactNode } from 'react';
import { Hint } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Section } from '../../components/Section';
import { Segmented } from '../../components/Segmented';
import { SwitchRow } from '../../components/SwitchRow';
import { useLocale } from '../../i18n';
import {
  LANGUAGE_CHOICES,
  SORT_ORDERS,
  THEME_CHOICES,
  type Preferences,
} from '../../lib/preferences';
import { layout } from '../../theme';

interface Props {
  preferences: Preferences;
  onChange: (change: Partial<Preferences>) => void;
}

/** The settings that change how prices are shown, and never what they are. */
export function DisplaySettings({ preferences, onChange }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <Section title={t('settings.results')}>
        <Card>
          <SwitchRow
            label={t('settings.kmLine')}
            hint={t('settings.kmLineHint')}
            value={preferences.showKmLine}
            onChange={showKmLine => onChange({ showKmLine })}
          />
          <Divider />
          <SwitchRow
            label={t('settings.alternatives')}
            hint={t('settings.alternativesHint')}
            value={preferences.showAlternatives}
            onChange={showAlternatives => onChange({ showAlternatives })}
          />
        </Card>
      </Section>
      <Section title={t('settings.display')}>
        <Card style={layout.stack}>
          <Hint>{t('settings.theme')}</Hint>
          <Segmented
            label={t('settings.theme')}
            options={THEME_CHOICES}
            labelOf={theme => t(`settings.themes.${theme}`)}
            value={preferences.theme}
            onChange={theme => onChange({ theme })}
          />
          <Hint>{t('settings.language')}</Hint>
          <Segmented
            label={t('settings.language')}
            options={LANGUAGE_CHOICES}
            labelOf={language => t(`settings.languages.${language}`)}
            value={preferences.language}
            onChange={language => onChange({ language })}
          />
          <Hint>{t('settings.sort')}</Hint>
          <Segmented
            label={t('settings.sort')}
            options={SORT_ORDERS}
            labelOf={order => t(`settings.sorts.${order}`)}
            value={preferences.sortBy}
            onChange={sortBy => onChange({ sortBy })}
          />
          <SwitchRow
            label={t('settings.round')}
            hint={t('settings.roundHint')}
            value={preferences.roundTotals}
            onChange={roundTotals => onChange({ roundTotals })}
          />
        </Card>
      </Section>
    </>
  );
}
