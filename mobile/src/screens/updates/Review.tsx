import { diffLists, groupChanges, type PriceList } from '@mennyi/pricing';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { ActionRow } from '../../components/ActionRow';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { Section } from '../../components/Section';
import { useJourneys } from '../../context/JourneysContext';
import { usePriceList } from '../../context/PricesContext';
import { useLocale } from '../../i18n';
import { preparedOnce } from '../../lib/preparedOnce';
import { toggled } from '../../lib/toggled';
import { layout } from '../../theme';
import { ChangeRow } from './ChangeRow';
import { JourneyImpact } from './JourneyImpact';
import { reviewItems, type ReviewItem } from './reviewItems';
import { VersionCard } from './VersionCard';

/** What a pending update would change: for the saved journeys first, then price by price. */
export function Review({ pending }: { pending: PriceList }): ReactNode {
  const { t, language, number } = useLocale();
  const active = usePriceList();
  const { journeys } = useJourneys();
  const [folded, setFolded] = useState<string[]>([]);
  const groups = useMemo(
    () => groupChanges(diffLists(active, pending), language),
    [active, pending, language],
  );
  const items = useMemo(() => reviewItems(journeys, groups, folded), [journeys, groups, folded]);

  const content = (item: ReviewItem): ReactNode => {
    switch (item.kind) {
      case 'journeysHeading':
        return <Section title={t('updates.myJourneys')} />;
      case 'journey':
        return <JourneyImpact journey={item.journey} next={preparedOnce(pending)} />;
      case 'changesHeading':
        return (
          <Section title={t('updates.pending', { version: pending.version })}>
            {pending.sample && !active.sample && <Notice text={t('common.sample')} />}
            {groups.length === 0 && <AppText>{t('updates.noChanges')}</AppText>}
          </Section>
        );
      case 'group': {
        const count = item.group.changes.length;
        return (
          <ActionRow
            label={item.group.title}
            hint={t('updates.changes', { count, shown: number(count) })}
            expanded={item.expanded}
            onPress={() => setFolded(toggled(folded, item.key))}
          />
        );
      }
      case 'change':
        return <ChangeRow change={item.change} />;
    }
  };

  return (
    <FlatList
      data={items}
      windowSize={7}
      contentContainerStyle={layout.list}
      ListHeaderComponent={VersionCard}
      renderItem={({ item }) => <View style={layout.listItem}>{content(item)}</View>}
    />
  );
}
