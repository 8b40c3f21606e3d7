import {
  activationOf,
  billingName,
  breakdownOf,
  conditionsOf,
  formatDuration,
  lineName,
  type Condition,
  type LineKey,
  type Row,
  type Trip,
} from '@mennyi/pricing';

/** A row of `quote`. Other programs parse it, so these names are fixed. */
export interface Estimate {
  tariffId: string;
  billing: string;
  components: { key: LineKey; label: string; huf: number }[];
  totalHuf: number;
  cheaperAltId: string | null;
  conditions: string[];
  providerId: string;
  planId: string;
  vehicleModel: string;
  available: boolean;
}

const ACTIVATION_NOTES = {
  automatic: [],
  pickAtStart: ['Pick at start'],
  bookAhead: ['Book ahead'],
};

export function estimateOf(row: Row, trip: Trip): Estimate {
  const { source: tariff, plan } = row.tariff;
  return {
    tariffId: tariff.id,
    billing: plainSpaces(billingName(row.option, 'en')),
    components: breakdownOf(row, trip).map(line => ({
      key: line.key,
      label: plainSpaces(lineName(line, 'en')),
      huf: line.huf,
    })),
    totalHuf: row.totalHuf,
    cheaperAltId: row.alternative?.tariff.source.id ?? null,
    conditions: inWords(row, conditionsOf(row, trip)),
    providerId: plan.source.providerId,
    planId: plan.source.id,
    vehicleModel: tariff.vehicleModel,
    available: row.available,
  };
}

/** These conditions of a row, and what the driver must do to get its price. */
export function inWords(row: Row, conditions: Condition[]): string[] {
  return [
    ...conditions.map(wordsFor),
    ...ACTIVATION_NOTES[activationOf(row.option) ?? 'automatic'],
  ];
}

function wordsFor(condition: Condition): string {
  switch (condition.key) {
    case 'zoneNotServed':
      return 'A rental cannot end in this zone';
    case 'overCap':
      return 'Exceeds the maximum rental length';
    case 'maxDuration':
      return `Rental of at most ${plainSpaces(formatDuration(condition.durationMin, 'en'))}`;
    case 'madeUp':
      return 'Uses made-up figures';
    case 'note':
      return condition.text.en;
  }
}

function plainSpaces(text: string): string {
  return text.replaceAll('\u00a0', ' ');
}
