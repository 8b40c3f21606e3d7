import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../i18n';
import { layout, SCALE_LIMIT, SIZE, SPACE } from '../theme';
import { AppText, Hint } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  subtitle?: string;
  /** For a title that can be long. */
  compact?: boolean;
  onBack?: () => void;
  action?: ReactNode;
}

export function Header({ title, subtitle, compact, onBack, action }: Props): ReactNode {
  const { t } = useLocale();
  return (
    <View style={[layout.row, styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />}
      <View style={layout.grow}>
        <AppText
          role="heading"
          maxFontSizeMultiplier={SCALE_LIMIT}
          variant={compact ? 'large' : 'title'}>
          {title}
        </AppText>
        {subtitle ? <Hint maxFontSizeMultiplier={SCALE_LIMIT}>{subtitle}</Hint> : null}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACE.xs,
    minHeight: SIZE.touch + 2 * SPACE.s,
    paddingVertical: SPACE.s,
    paddingLeft: SPACE.gutter,
    paddingRight: SPACE.s,
  },
  withBack: { paddingLeft: SPACE.s },
});
