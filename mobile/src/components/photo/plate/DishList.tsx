import type { Food } from '@dayring/core/food/food';
import { MAX_FOOD_NAME_LENGTH } from '@dayring/core/food/ownFood';
import { upperFirst } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FOOD_ART } from '../../../constants/foodArt';
import { spacing } from '../../../constants/tokens';
import { useLocale } from '../../../hooks/app/useLocale';
import { useFoodCaption } from '../../../hooks/food/useFoodCaption';
import { useFoodSearch } from '../../../hooks/food/useFoodSearch';
import { usePersonalFoods } from '../../../hooks/food/usePersonalFoods';
import { FoodRow } from '../../food/FoodRow';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/CardList';
import { Icon } from '../../ui/Icon';
import { SearchField } from '../../ui/SearchField';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface DishListProps {
  /** Listed until the user types. */
  choices: readonly Food[];
  currentFoodId: string | undefined;
  onPick: (food: Food) => void;
  onEstimate: (name: string) => void;
}

export function DishList({ choices, currentFoodId, onPick, onEstimate }: DishListProps): ReactNode {
  const { t } = useTranslation(['photo', 'food']);
  const locale = useLocale();
  const getCaption = useFoodCaption();
  const [query, setQuery] = useState('');
  const search = useFoodSearch(query, usePersonalFoods().personalFoods);
  const typedName = upperFirst(query.trim());
  const foods = typedName === '' ? choices : (search.data ?? []);

  return (
    <Column gap="sm" style={styles.list}>
      <Row style={styles.gutters}>
        <SearchField
          label={t('plate.searchLabel')}
          maxLength={MAX_FOOD_NAME_LENGTH}
          value={query}
          onChangeText={setQuery}
        />
      </Row>
      {foods.length === 0 && !search.isPending && (
        <Text color="textSecondary" align="center">
          {t(search.isError ? 'food:search.failed.title' : 'food:search.noResults.title')}
        </Text>
      )}
      <CardList
        items={foods}
        keyExtractor={({ id }) => id}
        renderRow={(food) => (
          <FoodRow
            art={FOOD_ART[food.art]}
            title={food.name[locale]}
            subtitle={getCaption(food)}
            action={food.id === currentFoodId && <Icon name="checkmark-circle" />}
            onPress={() => onPick(food)}
          />
        )}
      />
      {typedName !== '' && (
        <Button
          variant="secondary"
          icon="sparkles-outline"
          label={t('estimate.start')}
          style={styles.gutters}
          onPress={() => onEstimate(typedName)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { height: 500, flexShrink: 1 },
  gutters: { marginHorizontal: spacing.lg },
});
