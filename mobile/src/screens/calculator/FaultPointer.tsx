import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { useLocale } from '../../i18n';
import type { Faults } from '../../lib/tripForm';

/** Says in the dock why its buttons are off, when the cause may be scrolled out of sight. */
export function FaultPointer({ faults }: { faults: Faults }): ReactNode {
  const { t } = useLocale();
  const fields = (['parked', 'zone', 'kwh', 'discounts'] as const)
    .filter(field => faults[field])
    .map(field => t(`calculator.${field}`))
    .join(', ');
  return fields !== '' && <Notice tone="danger" text={t('calculator.fixFirst', { fields })} />;
}
