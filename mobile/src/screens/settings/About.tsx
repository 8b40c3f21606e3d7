import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { AppText, Hint } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { SheetBody } from '../../components/SheetBody';
import { TextLink } from '../../components/TextLink';
import { useLocale } from '../../i18n';
import { layout } from '../../theme';

const LICENCES = {
  'SIL Open Font License 1.1': 'Geist, © 2023 Vercel, in collaboration with basement.studio',
  'Apache License 2.0': 'Material Design Icons, © Pictogrammers; crc-32, © SheetJS',
  'MIT License':
    'React, React Native, Hermes, React Navigation, Reanimated, Worklets, Gesture Handler, ' +
    'Screens, Safe Area Context, SVG, Async Storage, NetInfo, Vector Icons, Actions Sheet, ' +
    'Toast Message, UUID, react-error-boundary, unicode-segmenter, axios, i18next, Zod, Babel',
};

export function About(): ReactNode {
  const { t } = useLocale();
  const [reading, setReading] = useState(false);
  return (
    <Section title={t('settings.about')}>
      <Card style={layout.stack}>
        <AppText>{t('settings.independent')}</AppText>
        <AppText>{t('settings.estimates')}</AppText>
        <View style={layout.spread}>
          <Hint>{t('settings.appVersion', { version })}</Hint>
          <TextLink label={t('settings.licences')} onPress={() => setReading(true)} />
        </View>
      </Card>
      {reading && (
        <Sheet title={t('settings.licences')} onClosed={() => setReading(false)}>
          <SheetBody>
            {Object.entries(LICENCES).map(([licence, works]) => (
              <View key={licence}>
                <AppText variant="strong">{licence}</AppText>
                <Hint>{works}</Hint>
              </View>
            ))}
          </SheetBody>
        </Sheet>
      )}
    </Section>
  );
}
