import { TRIP_RANGES } from '@mennyi/pricing';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { Hint } from '../../components/AppText';
import { Problem } from '../../components/Problem';
import { NumberField } from '../../components/TextField';
import { usePriceList } from '../../context/PricesContext';
import { useLocale } from '../../i18n';
import { nameOf } from '../../lib/names';
import { typedDiscount } from '../../lib/tripForm';
import { layout } from '../../theme';
import type { TripEditor } from './useTripForm';

export function DiscountFields({ editor }: { editor: TripEditor }): ReactNode {
  const { t, allowed, number } = useLocale();
  const { form, faults, change, remembered } = editor;
  const active = usePriceList().providers.filter(provider => provider.active);
  const [expanded, setExpanded] = useState(false);
  // A fault must never be folded out of sight.
  if (faults.discounts && !expanded) {
    setExpanded(true);
  }

  // A provider that has left the list keeps its field, so that its discount can be cleared.
  const ids = new Set([...active.map(({ id }) => id), ...form.discounts.keys()]);
  const fields = [...ids].map(id => {
    const text = form.discounts.get(id) ?? '';
    const provider = active.find(one => one.id === id)?.name ?? nameOf(remembered, 'provider', id);
    return { id, provider, text, percent: typedDiscount(text) };
  });
  const summary = fields.flatMap(({ provider, percent }) =>
    percent ? t('trip.discount', { provider, percent: number(percent) }) : [],
  );

  return (
    <>
      <ActionRow
        label={t('calculator.discounts')}
        hint={summary.join(', ') || t('calculator.noDiscounts')}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
      />
      {expanded && <Hint>{t('calculator.discountHint')}</Hint>}
      {expanded &&
        fields.map(({ id, provider, text, percent }) => (
          <Fragment key={id}>
            <View style={layout.fields}>
              <NumberField
                label={t('calculator.discountAt', { provider })}
                placeholder="0"
                value={text}
                invalid={percent === null}
                onChangeText={typed =>
                  change({ discounts: new Map(form.discounts).set(id, typed) })
                }
              />
            </View>
            {percent === null && <Problem text={allowed(TRIP_RANGES.discountPercent)} />}
          </Fragment>
        ))}
    </>
  );
}
