import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/Button';
import { Dock } from '../../components/Dock';
import { Screen } from '../../components/Screen';
import { usePrices } from '../../context/PricesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLocale } from '../../i18n';
import { layout, SPACE, ThemeScope } from '../../theme';
import { ProgressBar } from './ProgressBar';

function PricesNeeded(): ReactNode {
  const { t } = useLocale();
  const { problem, retry } = usePrices();
  const message = t(
    `loader.${problem === 'laterFormat' || problem === 'storage' ? problem : 'needed'}`,
  );
  useAnnouncement(message);
  return (
    <>
      <View style={[layout.grow, layout.centred, styles.message]}>
        <AppText role="heading" variant="large" centred>
          {message}
        </AppText>
      </View>
      <Dock>
        <ButtonRow>
          <Button label={t('common.retry')} onPress={retry} />
        </ButtonRow>
      </Dock>
    </>
  );
}

/** The wordmark sits in the very middle, where the phone's launch screen has just shown it. */
function Wordmark({ downloading }: { downloading: boolean }): ReactNode {
  const { t } = useLocale();
  return (
    <View style={[StyleSheet.absoluteFill, layout.centred]}>
      <AppText role="heading" variant="hero" allowFontScaling={false}>
        {t('common.appName')}
      </AppText>
      {downloading && (
        <View style={styles.progress}>
          <ProgressBar label={t('loader.downloading')} />
          <Hint aria-hidden>{t('loader.downloading')}</Hint>
        </View>
      )}
    </View>
  );
}

export function LoaderScreen(): ReactNode {
  const { status } = usePrices();
  return (
    <ThemeScope value="dark">
      <Screen>
        {status === 'needed' ? (
          <PricesNeeded />
        ) : (
          <Wordmark downloading={status === 'downloading'} />
        )}
      </Screen>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  message: { padding: SPACE.xxl },
  progress: { position: 'absolute', top: '50%', marginTop: 48, alignItems: 'center', gap: SPACE.m },
});
