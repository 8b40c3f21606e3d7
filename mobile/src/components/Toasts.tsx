import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { SPACE } from '../theme';
import { Card } from './Card';
import { Notice } from './Notice';

const LOOKS: ToastConfig = {
  success: ({ isVisible, text1 = '' }) =>
    isVisible && (
      <Card inverse role="status" style={styles.toast}>
        <Notice icon="check" tone="text" text={text1} />
      </Card>
    ),
};

/** Confirms that something worked. A failure belongs beside its cause instead. */
export function showToast(text: string): void {
  Toast.show({ text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

export function Toasts(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={LOOKS} visibilityTime={3000} topOffset={top + SPACE.s} swipeable={false} />;
}

const styles = StyleSheet.create({
  toast: { alignSelf: 'stretch', marginHorizontal: SPACE.m, pointerEvents: 'none' },
});
