import { en } from './en';
import { hu } from './hu';
import { LOCALES } from './locale';

function placeholders(words: object): unknown {
  return JSON.parse(JSON.stringify(words), (_key, value: unknown) =>
    typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []).sort() : value,
  );
}

it('fills in the same values in both languages', () => {
  expect(placeholders(hu)).toEqual(placeholders(en));
});

it('tells one from many without Intl.PluralRules, which phones lack', () => {
  expect(Intl.PluralRules).toBeUndefined();
  expect([1, 37].map(count => LOCALES.en.t('advice.paidMin', { count }))).toEqual([
    '1 more minute is already paid for',
    '37 more minutes are already paid for',
  ]);
});
