import { MICRO_PER_HUF, type Micro } from './money';

/** In the order of a breakdown. */
export const LINE_KEYS = [
  'startFee',
  'package',
  'time',
  'overtime',
  'parked',
  'distance',
  'includedKm',
  'airport',
  'zone',
  'vignette',
  'charging',
  'discount',
  'minimum',
] as const;

export type LineKey = (typeof LINE_KEYS)[number];

interface LineFacts {
  key: LineKey;
  /** Minutes, km, kWh, percent or pieces, as the key implies. */
  quantity?: number;
  rateHuf?: number;
  /** How long one package or vignette lasts. */
  lastsMin?: number;
  /** The figure comes from a provider, plan or zone that is marked as made up. */
  madeUp?: boolean;
}

export interface Line extends LineFacts {
  huf: number;
}

/**
 * Ranking and explaining run the same functions. Explaining hands them a ledger, in which they
 * note each exact amount that they charge.
 */
export type Ledger = (LineFacts & { amount: Micro })[];

/** Whole forints that add up to the total: the spare ones go to the largest remainders. */
export function closeLedger(ledger: Ledger, totalHuf: number): Line[] {
  const floored = [...ledger]
    .sort((a, b) => LINE_KEYS.indexOf(a.key) - LINE_KEYS.indexOf(b.key))
    .map(({ amount, ...facts }) => {
      const huf = Math.floor(amount / MICRO_PER_HUF);
      return { line: { ...facts, huf }, remainder: amount - huf * MICRO_PER_HUF };
    });
  const spare = floored.reduce((left, { line }) => left - line.huf, totalHuf);
  for (const { line } of [...floored].sort((a, b) => b.remainder - a.remainder).slice(0, spare)) {
    line.huf += 1;
  }
  return floored
    .map(({ line }) => line)
    .filter(line => (line.key === 'includedKm' ? line.quantity !== 0 : line.huf !== 0));
}
