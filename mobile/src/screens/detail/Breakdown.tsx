import { breakdownOf } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { AmountRow } from '../../components/AmountRow';
import { Card, Divider } from '../../components/Card';
import { Section } from '../../components/Section';
import { usePreferences } from '../../context/PreferencesContext';
import { useLocale } from '../../i18n';
import { breakdownText } from './breakdownText';
import type { Priced } from './priced';

export function Breakdown({ row, trip }: Priced): ReactNode {
  const locale = useLocale();
  const { showKmLine } = usePreferences().preferences;
  const lines = breakdownText(breakdownOf(row, trip), showKmLine, locale);
  return (
    <Section title={locale.t('detail.breakdown')}>
      <Card>
        {lines.map(({ label, arithmetic, amount, isCredit }) => (
          <AmountRow
            key={label}
            label={label}
            details={arithmetic ? [arithmetic] : []}
            amount={amount}
            amountTone={isCredit ? 'saving' : 'text'}
          />
        ))}
        <Divider strong />
        <AmountRow prominent label={locale.t('detail.total')} amount={locale.huf(row.totalHuf)} />
      </Card>
    </Section>
  );
}
