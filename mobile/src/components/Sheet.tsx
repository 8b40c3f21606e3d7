import { useEffect, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import ActionSheet, { ScrollView, type ActionSheetRef } from 'react-native-actions-sheet';
import { useReducedMotion } from 'react-native-reanimated';
import { useLocale } from '../i18n';
import { layout, RADIUS, SHADOW, SPACE, SPRING, useColors } from '../theme';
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
  onClosed: () => void;
  children: ReactNode;
}

/** Opens when it is mounted. Unmount it in `onClosed`. */
export function Sheet({ ref, title, actions, onClosed, children }: Props): ReactNode {
  const { t } = useLocale();
  const colors = useColors();
  const sheet = useRef<ActionSheetRef>(null);
  const afterwards = useRef<() => void>(undefined);

  const close: SheetHandle['close'] = then => {
    afterwards.current ??= then;
    sheet.current?.hide();
  };
  useImperativeHandle(ref, () => ({ close }));
  useEffect(() => sheet.current?.show(), []);

  return (
    <ActionSheet
      ref={sheet}
      gestureEnabled
      disableElevation
      animated={!useReducedMotion()}
      openAnimationConfig={SPRING.sheet}
      defaultOverlayOpacity={0.5}
      backdropProps={{ 'aria-hidden': true, tabIndex: -1 }}
      containerStyle={[styles.sheet, { backgroundColor: colors.card }]}
      indicatorStyle={[styles.handle, { backgroundColor: colors.outline }]}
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

/** A sheet's scrolling middle. */
export function SheetBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.list, styles.body]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOW.sheet,
  },
  handle: { width: 40, height: 4, marginTop: SPACE.s, marginBottom: 0 },
  body: { gap: SPACE.m },
  actions: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.xs, paddingBottom: SPACE.l },
});
