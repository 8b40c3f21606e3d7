import { figuresAreOld, type Provider } from '@mennyi/pricing';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { AppText, Hint } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Problem } from '../../components/Problem';
import { Section } from '../../components/Section';
import { TextLink } from '../../components/TextLink';
import { usePriceList } from '../../context/PricesContext';
import { useServices } from '../../context/ServicesContext';
import { useAttempt } from '../../hooks/useAttempt';
import { useLocale } from '../../i18n';

export function Source({ provider }: { provider: Provider }): ReactNode {
  const { t, date } = useLocale();
  const { clock } = useServices();
  const { version } = usePriceList();
  const opening = useAttempt();
  const { name, figuresDate, priceUrl } = provider;
  return (
    <Section title={t('detail.source')}>
      {figuresDate !== undefined && (
        // With a time and no zone it is read as local, so the day is the same everywhere.
        <AppText>{t('detail.figuresOf', { date: date(`${figuresDate}T12:00:00`) })}</AppText>
      )}
      {figuresAreOld(provider, clock.now()) && <Notice text={t('detail.figuresOld')} />}
      <Hint>{t('results.source', { version })}</Hint>
      {priceUrl !== undefined && (
        <TextLink
          external
          label={t('detail.pricePage', { provider: name })}
          onPress={() => opening.run(Linking.openURL(priceUrl))}
        />
      )}
      {opening.status === 'failed' && <Problem text={t('detail.pageFailed', { url: priceUrl })} />}
    </Section>
  );
}
