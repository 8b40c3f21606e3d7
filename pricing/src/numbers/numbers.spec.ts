import { SEED } from '@mennyi/dev/samples/arbitraries';
import fc from 'fast-check';
import {
  fitsRange,
  formatDuration,
  formatHuf,
  formatKm,
  formatNumber,
  formatSignedHuf,
  formatTyped,
  LIST_RANGES,
  parseTyped,
} from '..';

const anyRate = fc.nat(10_000_000).map(hundredths => hundredths / 100);

describe('typed numbers', () => {
  it.each([
    ['7,5', 7.5],
    ['7.5', 7.5],
    ['7,', 7],
    [',5', 0.5],
    ['007', 7],
    ['0,500', 0.5],
    [' 1 200', 1200],
    ['1\u00a0200,5', 1200.5],
    ['1.200,50', 1200.5],
    ['1,200.50', 1200.5],
    ['1,200,000', 1_200_000],
  ])('reads %j', (text, value) => {
    expect(parseTyped(text)).toEqual({ ok: true, value });
  });

  it.each([
    ['empty', ['', '  ']],
    ['ambiguous', ['1,200', '1.200', '999,999']],
    [
      'notANumber',
      ['-5', '−5', '+5', '1e3', '0x10', 'Infinity', '.', '1,2,3', '12 34', '5 km', '9'.repeat(16)],
    ],
  ])('refuses what is %s', (problem, texts) => {
    expect(texts.map(parseTyped)).toEqual(texts.map(() => ({ ok: false, problem })));
  });

  it('reads back what it wrote, and finds it in range', () => {
    const property = fc.property(anyRate, value => {
      const texts = [formatTyped(value, 'en'), formatTyped(value, 'hu'), formatNumber(value, 'hu')];
      expect(texts.map(parseTyped)).toEqual(texts.map(() => ({ ok: true, value })));
      expect(fitsRange(value, LIST_RANGES.rate)).toBe(true);
      expect(fitsRange(value + 0.001, LIST_RANGES.rate)).toBe(false);
    });
    fc.assert(property, { seed: SEED, numRuns: 2_000 });
  });

  it('refuses random text, or keeps every digit of it', () => {
    const digitsOf = (text: string): string => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const keypad = fc.string({ unit: fc.constantFrom(...'00123456789.,  -e'), maxLength: 20 });
    const property = fc.property(fc.oneof(keypad, fc.string({ unit: 'binary' })), text => {
      const typed = parseTyped(text);
      const kept = typed.ok ? typed.value.toExponential().replace(/e.*/, '') : text;
      expect(digitsOf(kept)).toBe(digitsOf(text));
      expect(typed.ok && (/[^\d\s.,]/.test(text) || !(typed.value >= 0))).toBe(false);
    });
    fc.assert(property, { seed: SEED, numRuns: 5_000 });
  });
});

describe('written numbers', () => {
  it.each([
    [formatHuf(2800, 'en'), '2,800_HUF'],
    [formatHuf(1_234_567.5, 'hu'), '1_234_567,5_Ft'],
    [formatHuf(-0, 'en'), '0_HUF'],
    [formatSignedHuf(320, 'hu'), '+320_Ft'],
    [formatSignedHuf(-1450, 'en'), '−1,450_HUF'],
    [formatKm(7.5, 'hu'), '7,5_km'],
    [formatDuration(0, 'en'), '0_min'],
    [formatDuration(90, 'hu'), '1_óra 30_perc'],
    [formatDuration(2885, 'en'), '2_days 5_min'],
  ])('writes %s, with no-break spaces', (text, expected) => {
    expect(text).toBe(expected.replace(/_/g, '\u00a0'));
  });
});
