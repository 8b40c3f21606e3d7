import { labelOf, type Vehicle } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { usePriceList } from '../../context/PricesContext';
import { useLocale } from '../../i18n';
import { toggled } from '../../lib/toggled';

interface Props {
  vehicles: readonly Vehicle[];
  chosen: readonly string[];
  onChange: (chosen: string[]) => void;
}

export function CategoryChips({ vehicles, chosen, onChange }: Props): ReactNode {
  const { language } = useLocale();
  const { categoryLabels } = usePriceList();
  // A chosen category that no vehicle has keeps its chip, so that it can be turned off.
  const categories = new Set([...vehicles.map(vehicle => vehicle.category), ...chosen]);
  return [...categories].map(category => (
    <Chip
      key={category}
      role="checkbox"
      label={labelOf(categoryLabels, category, language)}
      selected={chosen.includes(category)}
      onPress={() => onChange(toggled(chosen, category))}
    />
  ));
}
