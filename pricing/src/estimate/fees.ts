import { MINUTES_PER_DAY } from '../numbers/format';
import type { Vignette } from '../schema/priceList';
import type { AirportLegs } from '../schema/trip';
import type { Ledger } from './ledger';
import { toMicro, type Micro } from './money';
import type { PreparedPlan } from './prepared';

export function airportFee(
  { source: plan, provider: { source: provider } }: PreparedPlan,
  legs: Exclude<AirportLegs, 'none'>,
  ledger?: Ledger,
): Micro {
  const toHuf = legs === 'from' ? 0 : (plan.airportFees?.toHuf ?? provider.airportFeeHuf);
  const fromHuf = legs === 'to' ? 0 : (plan.airportFees?.fromHuf ?? provider.airportFeeHuf);
  const amount = toMicro(toHuf + fromHuf);
  ledger?.push({
    key: 'airport',
    quantity: legs === 'both' ? 2 : 1,
    madeUp: (plan.airportFees ? plan : provider).madeUp,
    amount,
  });
  return amount;
}

/** A zone that the provider doesn't list has no fee: it makes the row unavailable instead. */
export function zoneFee(plan: PreparedPlan, zoneId: string, ledger?: Ledger): Micro {
  const zone = plan.provider.zones.get(zoneId);
  if (!zone) {
    return 0;
  }
  const planFeeHuf = plan.zoneFeesHuf.get(zoneId);
  const amount = toMicro(planFeeHuf ?? zone.feeHuf);
  ledger?.push({
    key: 'zone',
    madeUp: (planFeeHuf === undefined ? zone : plan.source).madeUp,
    amount,
  });
  return amount;
}

export function vignetteFee(onSale: Vignette[], durationMin: number, ledger?: Ledger): Micro {
  let cheapest: Vignette | undefined;
  let quantity = 0;
  for (const vignette of onSale) {
    const needed = Math.ceil(durationMin / (vignette.days * MINUTES_PER_DAY));
    if (!cheapest || needed * vignette.priceHuf < quantity * cheapest.priceHuf) {
      cheapest = vignette;
      quantity = needed;
    }
  }
  if (!cheapest) {
    return 0;
  }
  const amount = toMicro(quantity * cheapest.priceHuf);
  ledger?.push({
    key: 'vignette',
    quantity,
    rateHuf: cheapest.priceHuf,
    lastsMin: cheapest.days * MINUTES_PER_DAY,
    amount,
  });
  return amount;
}
