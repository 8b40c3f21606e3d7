import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipLine } from '../../components/Chip';
import { Surface } from '../../components/Surface';
import { useLocale } from '../../i18n';
import { isNarrowed, NO_FILTER } from '../../lib/filter';
import { toggled } from '../../lib/toggled';
import { SPACE } from '../../theme';
import { CategoryChips } from '../shared/CategoryChips';
import { CarsSheet } from './CarsSheet';
import type { Results } from './useResults';

export function FilterChips({ results }: { results: Results }): ReactNode {
  const { t } = useLocale();
  const { vehicles, filter, setFilter } = results;
  const [choosingCars, setChoosingCars] = useState(false);
  const providers = new Set(vehicles.map(vehicle => vehicle.provider.source));
  const chosen = filter.vehicleIds.length;

  return (
    <>
      <ChipLine>
        <Chip
          role="checkbox"
          label={t('results.all')}
          selected={!isNarrowed(filter)}
          onPress={() => setFilter(NO_FILTER)}
        />
        {[...providers].map(({ id, name }) => (
          <Chip
            key={id}
            role="checkbox"
            label={name}
            selected={filter.providerIds.includes(id)}
            onPress={() => setFilter({ ...filter, providerIds: toggled(filter.providerIds, id) })}
          />
        ))}
        <Surface ground="outline" style={styles.divider} />
        <CategoryChips
          vehicles={vehicles}
          chosen={filter.categories}
          onChange={categories => setFilter({ ...filter, categories })}
        />
        <Chip
          label={chosen > 0 ? t('results.carsChosen', { chosen }) : t('results.cars')}
          icon="chevron-down"
          selected={chosen > 0}
          onPress={() => setChoosingCars(true)}
        />
      </ChipLine>
      {choosingCars && (
        <CarsSheet
          vehicles={vehicles}
          chosen={filter.vehicleIds}
          onChange={vehicleIds => setFilter({ ...filter, vehicleIds })}
          onClosed={() => setChoosingCars(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ divider: { width: 1, height: SPACE.xl } });
