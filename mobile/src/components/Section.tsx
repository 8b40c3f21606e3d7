import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  children?: ReactNode;
}

export function Section({ title, children }: Props): ReactNode {
  return (
    <View style={layout.stack}>
      <AppText role="heading" aria-level={2} variant="capitals" tone="muted">
        {title}
      </AppText>
      {children}
    </View>
  );
}
