import { MEAL_SLOTS } from '@dayring/core/diary/mealSlot';
import type { RecipeFilter } from '@dayring/core/recipes/pickRecipes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { Chip, ChipScroller } from '../ui/Chip';
import { SearchField } from '../ui/SearchField';
import { Column, Row } from '../ui/Stack';

const RESTRICTED_DIETS = ['vegetarian', 'vegan'] as const;

interface RecipeFiltersProps {
  filter: RecipeFilter;
  onChange: (change: Partial<RecipeFilter>) => void;
}

export function RecipeFilters({ filter, onChange }: RecipeFiltersProps): ReactNode {
  const { t } = useTranslation(['recipes', 'common']);
  const chips = [
    {
      label: t('fits'),
      isSelected: filter.mustFitRemainder,
      onPress: () => onChange({ mustFitRemainder: !filter.mustFitRemainder }),
    },
    ...RESTRICTED_DIETS.map((diet) => ({
      label: t(`diets.${diet}`),
      isSelected: filter.diet === diet,
      onPress: () => onChange({ diet: filter.diet === diet ? 'omni' : diet }),
    })),
    ...MEAL_SLOTS.map((slot) => ({
      label: t(`common:slots.${slot}`),
      isSelected: filter.slot === slot,
      onPress: () => onChange({ slot: filter.slot === slot ? null : slot }),
    })),
  ];

  return (
    <Column gap="xs" style={styles.filters}>
      <Row>
        <SearchField label={t('search')} value={filter.query} onChangeText={(query) => onChange({ query })} />
      </Row>
      <ChipScroller>
        {chips.map((chip) => (
          <Chip key={chip.label} variant="card" isMultiple {...chip} />
        ))}
      </ChipScroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg },
});
