import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useSettled } from '../hooks/useSettled';
import { useLocale } from '../i18n';
import { RADIUS, SHADOW, SPACE, SPRING, useColors } from '../theme';
import { ButtonRow } from './Button';
import { Header } from './Header';
import { IconButton } from './IconButton';

export interface SheetHandle {
  /** `then` runs once the sheet is gone: until then it would cover a toast or a new screen. */
  close(then?: () => void): void;
}

interface Props {
  ref?: Ref<SheetHandle>;
  title: string;
  /** Buttons that stay in view below the content. */
  actions?: ReactNode;
  /** Then a tap beside the sheet, meant for hiding the keyboard, does only that. */
  holdsTyping?: boolean;
  onOpen?: () => void;
  onClosed: () => void;
  children: ReactNode;
}

/** Opens when it is mounted. Unmount it in `onClosed`. */
export function Sheet({
  ref,
  title,
  actions,
  holdsTyping,
  onOpen,
  onClosed,
  children,
}: Props): ReactNode {
  const { t } = useLocale();
  const colors = useColors();
  const sheet = useRef<ActionSheetRef>(null);
  const afterwards = useRef<() => void>(undefined);

  const close: SheetHandle['close'] = then => {
    afterwards.current ??= then;
    sheet.current?.hide();
  };
  useImperativeHandle(ref, () => ({ close }));
  useEffect(() => {
    // The sheet makes room only for a keyboard that opens after it.
    Keyboard.dismiss();
    sheet.current?.show();
  }, []);

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      closeOnTouchBackdrop={useSettled() && !holdsTyping}
      disableElevation
      animated={!useReducedMotion()}
      openAnimationConfig={SPRING.sheet}
      defaultOverlayOpacity={0.5}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      containerStyle={[styles.sheet, { backgroundColor: colors.card }]}
      indicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
      onTouchBackdrop={() => Keyboard.dismiss()}
      onOpen={onOpen}
      onClose={() => {
        onClosed();
        afterwards.current?.();
      }}>
      <Header
        compact
        title={title}
        action={<IconButton icon="close" label={t('common.close')} onPress={close} />}
      />
      {children}
      {actions !== undefined && (
        <View style={styles.actions}>
          <ButtonRow>{actions}</ButtonRow>
        </View>
      )}
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOW.sheet,
  },
  handle: { width: 40, height: 4, marginTop: SPACE.s, marginBottom: 0 },
  actions: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.l },
});
