import { useRef, useState, type ReactNode } from 'react';
import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { SheetBody } from '../../components/SheetBody';
import { showToast } from '../../components/Toasts';
import { useJourneys } from '../../context/JourneysContext';
import { isSpent, useAttempt } from '../../hooks/useAttempt';
import { useSettled } from '../../hooks/useSettled';
import { useLocale } from '../../i18n';
import type { Journey } from '../../lib/journey';
import { SaveProblem } from '../shared/SaveProblem';
import { JOURNEY_ACTIONS } from './journeyActions';

interface Props {
  journey: Journey;
  startAt: 'menu' | 'delete';
  onEdit: () => void;
  onClosed: () => void;
}

/** A journey's menu, and the question before it is deleted. */
export function JourneySheet({ journey, startAt, onEdit, onClosed }: Props): ReactNode {
  const { t } = useLocale();
  const { remove } = useJourneys();
  const sheet = useRef<SheetHandle>(null);
  const [asking, setAsking] = useState(startAt === 'delete');
  const settled = useSettled(asking);
  const deletion = useAttempt();

  const choose = { edit: () => sheet.current?.close(onEdit), delete: () => setAsking(true) };
  const confirm = (): void =>
    deletion.run(remove(journey.id), () =>
      sheet.current?.close(() => showToast(t('journey.deleted'))),
    );

  return (
    <Sheet
      ref={sheet}
      title={asking ? t('saved.deleteTitle', { name: journey.name }) : journey.name}
      onClosed={onClosed}>
      <SheetBody>
        {asking ? (
          <>
            <AppText>{t('saved.deleteText')}</AppText>
            <SaveProblem of={deletion} />
            <ButtonRow inert={!settled}>
              <Button
                variant="outlined"
                label={t('common.cancel')}
                onPress={() => sheet.current?.close()}
              />
              <Button
                variant="danger"
                label={t('saved.delete')}
                disabled={isSpent(deletion)}
                onPress={confirm}
              />
            </ButtonRow>
          </>
        ) : (
          JOURNEY_ACTIONS.map(({ name, icon, tone }) => (
            <ActionRow
              key={name}
              label={t(`saved.${name}`)}
              icon={icon}
              tone={tone}
              onPress={choose[name]}
            />
          ))
        )}
      </SheetBody>
    </Sheet>
  );
}
