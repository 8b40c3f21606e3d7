import { foldName, type Vehicle } from '@mennyi/pricing';
import { useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Hint } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { SheetList } from '../../components/SheetBody';
import { TextField } from '../../components/TextField';
import { useLocale } from '../../i18n';
import { vehicleName } from '../../lib/names';
import { toggled } from '../../lib/toggled';
import { layout } from '../../theme';

interface Props {
  vehicles: readonly Vehicle[];
  chosen: readonly string[];
  onChange: (vehicleIds: string[]) => void;
  onClosed: () => void;
}

/** So that "skoda" finds Škoda, and "eup" the e-up!. */
function plain(text: string): string {
  return foldName(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f-]/g, '');
}

export function CarsSheet({ vehicles, chosen, onChange, onClosed }: Props): ReactNode {
  const { t } = useLocale();
  const sheet = useRef<SheetHandle>(null);
  // A fixed height, so that the sheet doesn't jump as the search narrows.
  const height = useWindowDimensions().height / 2;
  const [search, setSearch] = useState('');
  const words = plain(search).split(/\s+/);
  const found = vehicles.filter(one => words.every(word => plain(vehicleName(one)).includes(word)));

  return (
    <Sheet
      ref={sheet}
      title={t('results.cars')}
      onClosed={onClosed}
      actions={
        <>
          <Button
            variant="outlined"
            label={t('common.clear')}
            disabled={chosen.length === 0}
            onPress={() => onChange([])}
          />
          <Button label={t('common.done')} onPress={() => sheet.current?.close()} />
        </>
      }>
      <View style={layout.list}>
        <TextField
          label={t('results.searchCars')}
          value={search}
          onChangeText={setSearch}
          autoCorrect={false}
          autoCapitalize="none"
        />
      </View>
      <SheetList
        data={found}
        style={{ height }}
        ListEmptyComponent={<Hint>{t('results.noCarFound')}</Hint>}
        renderItem={({ item }) => (
          <CheckRow
            label={item.model}
            hint={item.provider.source.name}
            checked={chosen.includes(item.id)}
            onPress={() => onChange(toggled(chosen, item.id))}
          />
        )}
      />
    </Sheet>
  );
}
