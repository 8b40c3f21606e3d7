import {
  otherBillings,
  otherPlanOffers,
  planPaybacks,
  type Offer,
  type Payback,
} from '@mennyi/pricing';
import { useState, type ReactNode } from 'react';
import { Section } from '../../components/Section';
import { TextLink } from '../../components/TextLink';
import { useProfile } from '../../hooks/useEstimates';
import { useLocale, type Locale } from '../../i18n';
import { OfferCard } from './OfferCard';
import type { Priced } from './priced';

/** A tariff can have dozens of packages, most of them far too long for the trip. */
const FIRST_BILLINGS = 3;

function paybackSentence({ t, huf }: Locale, { replaces, extraFeeHuf, trips }: Payback): string {
  const values = { held: replaces?.source.name, fee: huf(extraFeeHuf), count: trips };
  if (extraFeeHuf === 0) {
    return t(replaces ? 'advice.noMoreThan' : 'advice.free', values);
  }
  return t(replaces ? 'advice.paysExtra' : 'advice.paysFee', values);
}

interface Props extends Priced {
  onHold: (offer: Offer) => void;
}

/** The plans that would make this trip cheaper, then every other way to pay for this car. */
export function Alternatives({ row, trip, onHold }: Props): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [showAll, setShowAll] = useState(false);
  const paybacks = planPaybacks(row, trip, useProfile());
  // A cap holds for every billing of the plan, though another plan may allow the trip.
  const billings = row.overCap ? [] : otherBillings(row, trip);
  const plans = otherPlanOffers(row, trip).filter(
    ({ tariff }) => !paybacks.some(({ offer }) => offer.tariff === tariff),
  );
  const all = billings.length + plans.length;
  const likely = billings.filter(({ option }) =>
    option.parts.every(({ pkg }) => !pkg.repeats || pkg.durationMin <= 2 * trip.durationMin),
  );
  const others = [...(showAll ? billings : likely.slice(0, FIRST_BILLINGS)), ...plans].sort(
    (a, b) => a.totalHuf - b.totalHuf,
  );

  return (
    <>
      {paybacks.length > 0 && (
        <Section title={t('advice.plans')}>
          {paybacks.map(payback => (
            <OfferCard
              key={payback.offer.tariff.source.id}
              offer={payback.offer}
              row={row}
              advice={paybackSentence(locale, payback)}
              onHold={onHold}
            />
          ))}
        </Section>
      )}
      {all > 0 && (
        <Section title={t('detail.otherOptions')}>
          {others.map((offer, at) => (
            <OfferCard key={at} offer={offer} row={row} onHold={onHold} />
          ))}
          {others.length < all && (
            <TextLink label={t('detail.showAll', { all })} onPress={() => setShowAll(true)} />
          )}
        </Section>
      )}
    </>
  );
}
