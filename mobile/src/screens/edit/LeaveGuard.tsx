import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet, type SheetHandle } from '../../components/Sheet';
import { SheetBody } from '../../components/SheetBody';
import { useLocale } from '../../i18n';
import { useStack } from '../../navigation/routes';

interface Props {
  unsaved: boolean;
  /** Leaves the screen without asking. */
  finished: boolean;
}

/** Asks before the back button, a swipe or a link throws away what was typed. */
export function LeaveGuard({ unsaved, finished }: Props): ReactNode {
  const { t } = useLocale();
  const stack = useStack();
  const sheet = useRef<SheetHandle>(null);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(unsaved && !finished, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (finished) {
      stack.goBack();
    }
  }, [finished, stack]);

  return (
    leaving && (
      <Sheet
        ref={sheet}
        title={t('journey.discardTitle')}
        onClosed={() => setLeaving(null)}
        actions={
          <>
            <Button
              variant="danger"
              label={t('journey.discard')}
              onPress={() => sheet.current?.close(() => stack.dispatch(leaving))}
            />
            <Button label={t('journey.keepEditing')} onPress={() => sheet.current?.close()} />
          </>
        }>
        <SheetBody>
          <AppText>{t('journey.discardText')}</AppText>
        </SheetBody>
      </Sheet>
    )
  );
}
