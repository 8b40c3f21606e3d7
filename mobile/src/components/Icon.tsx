import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactNode } from 'react';
import { useColors, type Tone } from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the words or the control beside it carry the meaning. */
export function Icon({ name, size = 24, tone = 'text' }: Props): ReactNode {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[tone]} />;
}
