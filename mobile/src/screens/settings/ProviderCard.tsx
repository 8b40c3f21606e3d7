import { labelOf, unmetFlags, type PreparedProvider, type Profile } from '@mennyi/pricing';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import { Hint } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Chip } from '../../components/Chip';
import { Monogram } from '../../components/Monogram';
import { Problem } from '../../components/Problem';
import { SwitchRow } from '../../components/SwitchRow';
import { usePriceList } from '../../context/PricesContext';
import { useProfile } from '../../hooks/useEstimates';
import { useLocale } from '../../i18n';
import { labelList, monthlyFee } from '../../i18n/phrases';
import { layout } from '../../theme';

interface Props {
  provider: PreparedProvider;
  onToggle: (among: keyof Profile, id: string) => void;
}

function Plans({ provider, onToggle }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const profile = useProfile();
  const { eligibilityLabels } = usePriceList();
  return provider.plans.map(plan => {
    const { id, name, monthlyFeeHuf, eligibility } = plan.source;
    const held = profile.heldPlanIds.includes(id);
    const flags = labelList(locale, eligibilityLabels, unmetFlags(plan, profile));
    const who = plan.isDefault
      ? t('settings.everyone')
      : labelList(locale, eligibilityLabels, eligibility);
    return (
      <Fragment key={id}>
        <CheckRow
          label={name}
          hint={[who, monthlyFee(locale, monthlyFeeHuf)].filter(Boolean).join(' · ')}
          checked={plan.isDefault || held}
          disabled={plan.isDefault}
          onPress={() => onToggle('heldPlanIds', id)}
        />
        {held && flags !== '' && (
          <Problem tone="warning" text={t('settings.unmet', { plan: name, flags })} />
        )}
      </Fragment>
    );
  });
}

function Eligibility({ provider, onToggle }: Props): ReactNode {
  const { t, language } = useLocale();
  const { eligibility } = useProfile();
  const { eligibilityLabels } = usePriceList();
  const flags = [...new Set(provider.plans.flatMap(plan => plan.source.eligibility))];
  return (
    flags.length > 0 && (
      <View>
        <Hint>{t('settings.eligibility')}</Hint>
        <View style={layout.wrap}>
          {flags.map(flag => (
            <Chip
              key={flag}
              role="checkbox"
              label={labelOf(eligibilityLabels, flag, language)}
              selected={eligibility.includes(flag)}
              onPress={() => onToggle('eligibility', flag)}
            />
          ))}
        </View>
      </View>
    )
  );
}

export function ProviderCard(props: Props): ReactNode {
  const { t } = useLocale();
  const { id, name } = props.provider.source;
  const enabled = !useProfile().disabledProviderIds.includes(id);
  return (
    <Card style={layout.stack}>
      <SwitchRow
        label={name}
        leading={<Monogram name={name} />}
        value={enabled}
        onChange={() => props.onToggle('disabledProviderIds', id)}
      />
      {enabled && (
        <>
          <Divider />
          <View>
            <Hint>{t('settings.myPlans')}</Hint>
            <Plans {...props} />
          </View>
          <Eligibility {...props} />
        </>
      )}
    </Card>
  );
}
