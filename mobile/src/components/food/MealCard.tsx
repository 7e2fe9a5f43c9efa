import { sumEntries } from '@dayring/core/diary/entry';
import type { MealSlot } from '@dayring/core/diary/mealSlot';
import { addDays, type LocalDate } from '@dayring/core/time/localDate';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CopySheet } from './CopySheet';
import { EntryRow } from './EntryRow';
import { EntrySheet } from './EntrySheet';
import { BLOCK_ART } from '../../constants/blockArt';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useFormat } from '../../hooks/app/useFormat';
import { useEntryActions } from '../../hooks/diary/useEntryActions';
import { useMealEntries } from '../../hooks/diary/useMealEntries';
import { ArtTile } from '../ui/Art';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Skeleton } from '../ui/Skeleton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface MealProps {
  date: LocalDate;
  slot: MealSlot;
}

export function MealCard({ date, slot }: MealProps): ReactNode {
  const { t } = useTranslation(['food', 'common']);
  const navigation = useNavigation();
  const { formatKcal } = useFormat();
  const entries = useMealEntries(date, slot);
  const [editedEntryId, setEditedEntryId] = useState<string | null>(null);
  const [isCopying, setIsCopying] = useState(false);
  if (entries === undefined) return <Skeleton height={sizes.tabBar} borderRadius={radius.card} />;

  const editedEntry = entries.find(({ id }) => id === editedEntryId);
  const hasEntries = entries.length > 0;
  const copyTitle = t('copy.meal', { slot: t(`common:slots.${slot}`).toLowerCase() });

  return (
    <Card style={styles.card}>
      <Row gap={hasEntries ? undefined : 'md'}>
        {!hasEntries && <ArtTile source={BLOCK_ART[slot]} />}
        <Column grow>
          <Text role="heading" variant="cardTitle">
            {t(`common:slots.${slot}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {hasEntries ? formatKcal(sumEntries(entries).kcal) : t('emptyMeal')}
          </Text>
        </Column>
        {hasEntries && (
          <IconButton
            icon="copy-outline"
            variant="plain"
            label={copyTitle}
            onPress={() => setIsCopying(true)}
          />
        )}
        <IconButton
          icon="add"
          variant="fill"
          label={t(`addTo.${slot}`)}
          onPress={() => navigation.navigate('FoodSearch', { slot })}
        />
      </Row>
      {entries.map(({ id, data }) => (
        <EntryRow key={id} entry={data} onPress={() => setEditedEntryId(id)} />
      ))}
      {!hasEntries && <RepeatMealChip date={date} slot={slot} />}
      {editedEntry && <EntrySheet record={editedEntry} date={date} onClose={() => setEditedEntryId(null)} />}
      {isCopying && (
        <CopySheet
          title={copyTitle}
          entries={entries}
          sourceDate={date}
          sourceSlot={slot}
          onClose={() => setIsCopying(false)}
        />
      )}
    </Card>
  );
}

/** Copies the same meal from the day before, when there was one. */
function RepeatMealChip({ date, slot }: MealProps): ReactNode {
  const { t } = useTranslation('food');
  const { formatKcal } = useFormat();
  const { copyEntries } = useEntryActions();
  const previousEntries = useMealEntries(addDays(date, -1), slot);
  if (!previousEntries?.length) return null;

  return (
    <Column align="flex-start" style={styles.repeat}>
      <Chip
        label={`${t('repeatMeal')} · ${formatKcal(sumEntries(previousEntries).kcal)}`}
        onPress={() => copyEntries(previousEntries, date)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 10, paddingRight: spacing.md },
  repeat: { marginTop: spacing.xs },
});
