import { aProvider } from '@mennyi/dev/samples';
import { figuresAreOld } from '.';

describe('figuresAreOld', () => {
  it('turns true as the 91st day begins on the phone', () => {
    const provider = aProvider({ figuresDate: '2027-01-01' });
    expect(figuresAreOld(provider, new Date('2026-12-01T12:00'))).toBe(false);
    expect(figuresAreOld(provider, new Date('2027-04-01T23:59'))).toBe(false);
    expect(figuresAreOld(provider, new Date('2027-04-02T00:00'))).toBe(true);
  });

  it('claims nothing of figures without a date', () => {
    expect(figuresAreOld(aProvider(), new Date('2040-01-01T00:00'))).toBe(false);
  });
});
