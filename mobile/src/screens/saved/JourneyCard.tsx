import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useLocale } from '../../i18n';
import type { Journey } from '../../lib/journey';
import { layout, SCALE_LIMIT, SPACE } from '../../theme';
import { JOURNEY_ACTIONS, type JourneyAction } from './journeyActions';
import { JourneyFacts } from './JourneyFacts';

interface Props {
  journey: Journey;
  onAction: (action: JourneyAction | 'open' | 'menu', journey: Journey) => void;
}

export function JourneyCard({ journey, onAction }: Props): ReactNode {
  const { t } = useLocale();
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiped, setSwiped] = useState(false);
  // The touch that swipes the row open, or closes it again, is not a press.
  const press = (action: 'open' | 'menu'): void => {
    if (!swiped) {
      onAction(action, journey);
    }
  };

  const swipeActions = (): ReactNode => (
    <View style={styles.actions}>
      {swiped &&
        JOURNEY_ACTIONS.map(({ name, icon, tone }) => (
          <Touchable
            key={name}
            style={[layout.grow, layout.centred]}
            onPress={() => {
              swipeable.current?.close();
              onAction(name, journey);
            }}>
            <Icon name={icon} tone={tone} />
            <AppText variant="badge" tone={tone} maxFontSizeMultiplier={SCALE_LIMIT}>
              {t(`saved.${name}`)}
            </AppText>
          </Touchable>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={swipeActions}
      onSwipeableOpenStartDrag={() => setSwiped(true)}
      onSwipeableClose={() => setSwiped(false)}
      containerStyle={layout.listItem}>
      <Card style={styles.card}>
        <Touchable
          style={[layout.grow, styles.facts]}
          onPress={() => press('open')}
          accessibilityActions={JOURNEY_ACTIONS.map(({ name }) => ({
            name,
            label: t(`saved.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            onAction(nativeEvent.actionName as JourneyAction, journey)
          }>
          <JourneyFacts journey={journey} />
        </Touchable>
        <IconButton
          icon="dots-horizontal"
          label={t('saved.actions', { name: journey.name })}
          onPress={() => press('menu')}
        />
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: SPACE.xs },
  facts: { gap: SPACE.xs, padding: SPACE.m, paddingRight: 0 },
  actions: { flexDirection: 'row', width: 168 },
});
