import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Hint } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { TextLink } from '../../components/TextLink';
import { usePreferences } from '../../context/PreferencesContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useLocale } from '../../i18n';
import { useStack } from '../../navigation/routes';
import { layout, SPACE } from '../../theme';
import { SaveProblem } from '../shared/SaveProblem';

/** Says that plans matter, until the person has chosen some or waved it away. */
export function PlanHint(): ReactNode {
  const { t } = useLocale();
  const stack = useStack();
  const { preferences, update } = usePreferences();
  const dismissal = useAttempt();
  if (preferences.planHintDismissed || preferences.heldPlanIds.length > 0) {
    return null;
  }
  return (
    <>
      <View style={[layout.row, styles.hint]}>
        <View style={[layout.grow, layout.row, layout.tight]}>
          <Hint style={layout.shrink}>{`${t('results.basicPlans')}\u00a0·`}</Hint>
          <View style={styles.link}>
            <TextLink label={t('results.choosePlans')} onPress={() => stack.navigate('Settings')} />
          </View>
        </View>
        <IconButton
          icon="close"
          label={t('results.dismiss')}
          onPress={() => dismissal.run(update(() => ({ planHintDismissed: true })))}
        />
      </View>
      <SaveProblem of={dismissal} />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { gap: 0, marginRight: -SPACE.m, marginVertical: -SPACE.s },
  link: { maxWidth: '55%' },
});
