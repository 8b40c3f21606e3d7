import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useColors, type Colors } from '../theme';

interface Props extends ViewProps {
  ground?: keyof Colors;
  border?: keyof Colors;
}

/** A view painted in the colours of the theme around it. */
export function Surface({ ground, border, style, ...rest }: Props): ReactNode {
  const colors = useColors();
  const paint = {
    backgroundColor: ground && colors[ground],
    borderColor: border && colors[border],
  };
  return <View style={[paint, style]} {...rest} />;
}
