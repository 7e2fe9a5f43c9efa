import type { Entry } from '@dayring/core/diary/entry';
import boltArt from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import type { ReactNode } from 'react';

import { FoodRow } from './FoodRow';
import { FOOD_ART } from '../../constants/foodArt';
import { useFormat } from '../../hooks/app/useFormat';
import { useEntryName } from '../../hooks/diary/useEntryName';

export function EntryRow({ entry, onPress }: { entry: Entry; onPress: () => void }): ReactNode {
  const { formatAmount, formatNumber } = useFormat();
  const getEntryName = useEntryName();
  const isFood = entry.kind === 'food';
  return (
    <FoodRow
      art={isFood ? FOOD_ART[entry.food.art] : boltArt}
      title={getEntryName(entry)}
      subtitle={isFood ? formatAmount(entry.amount, entry.food.isLiquid) : undefined}
      value={formatNumber(entry.nutrients.kcal)}
      onPress={onPress}
    />
  );
}
