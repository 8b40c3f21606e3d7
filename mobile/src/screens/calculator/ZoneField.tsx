import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { CheckRow } from '../../components/CheckRow';
import { Problem } from '../../components/Problem';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { SheetBody } from '../../components/SheetBody';
import { useLocale } from '../../i18n';
import { nameOf } from '../../lib/names';
import type { TripEditor } from './useTripForm';

export function ZoneField({ editor }: { editor: TripEditor }): ReactNode {
  const { t } = useLocale();
  const { form, faults, change, places, remembered } = editor;
  const sheet = useRef<SheetHandle>(null);
  const [choosing, setChoosing] = useState(false);

  const labelOf = (zoneId: string | null): string =>
    zoneId === null
      ? t('calculator.noZone')
      : (places.get(zoneId)?.name ?? nameOf(remembered, 'zone', zoneId));
  const byName = (a: string, b: string): number => labelOf(a).localeCompare(labelOf(b), 'hu');

  return (
    <>
      <ActionRow
        label={t('calculator.zone')}
        hint={labelOf(form.zoneId)}
        tone={faults.zone ? 'danger' : 'text'}
        onPress={() => setChoosing(true)}
      />
      {faults.zone && <Problem text={t('calculator.zoneProblem')} />}
      {choosing && (
        <Sheet ref={sheet} title={t('calculator.zone')} onClosed={() => setChoosing(false)}>
          <SheetBody>
            <View role="radiogroup">
              {[null, ...[...places.keys()].sort(byName)].map(zoneId => (
                <CheckRow
                  key={zoneId ?? ''}
                  role="radio"
                  label={labelOf(zoneId)}
                  hint={zoneId === null ? undefined : places.get(zoneId)?.providers.join(', ')}
                  checked={zoneId === form.zoneId}
                  onPress={() => {
                    change({ zoneId });
                    sheet.current?.close();
                  }}
                />
              ))}
            </View>
          </SheetBody>
        </Sheet>
      )}
    </>
  );
}
