import { describeChange, type Change } from '@mennyi/pricing';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Badges } from '../../components/Badges';
import { Icon } from '../../components/Icon';
import { useLocale } from '../../i18n';
import { layout, SPACE } from '../../theme';

export const ChangeRow = memo(({ change }: { change: Change }): ReactNode => {
  const { t, language } = useLocale();
  const { subject, text, effect } = describeChange(change, language);
  const verdict = effect === 'changed' ? '' : t(`updates.effect.${effect}`);
  return (
    <View accessible style={[layout.row, styles.row]}>
      <View style={layout.grow}>
        {subject !== '' && <Hint>{subject}</Hint>}
        <AppText>{text}</AppText>
      </View>
      {(effect === 'added' || effect === 'removed') && <Badges badges={[{ text: verdict }]} />}
      {(effect === 'dearer' || effect === 'cheaper') && (
        <View role="img" aria-label={verdict}>
          <Icon {...ARROWS[effect]} />
        </View>
      )}
    </View>
  );
});

const ARROWS = {
  dearer: { name: 'arrow-up', tone: 'danger' },
  cheaper: { name: 'arrow-down', tone: 'saving' },
} as const;

const styles = StyleSheet.create({ row: { paddingHorizontal: SPACE.l } });
