import type { Food } from '@dayring/core/food/food';
import magnifierArt from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatalogFailure } from './CatalogFailure';
import { FoodRow } from './FoodRow';
import { FOOD_ART } from '../../constants/foodArt';
import { spacing } from '../../constants/tokens';
import { useLocale } from '../../hooks/app/useLocale';
import { useFoodCaption } from '../../hooks/food/useFoodCaption';
import { useFoodSearch } from '../../hooks/food/useFoodSearch';
import { usePersonalFoods } from '../../hooks/food/usePersonalFoods';
import { CardList } from '../ui/CardList';
import { SearchField } from '../ui/SearchField';
import { Sheet } from '../ui/Sheet';
import { SkeletonList } from '../ui/Skeleton';
import { Row } from '../ui/Stack';
import { StateMessage } from '../ui/StateMessage';

interface FoodPickerSheetProps {
  title: string;
  initialQuery?: string;
  onPick: (food: Food) => void;
  onClose: () => void;
}

/** Searches for a food without logging it. */
export function FoodPickerSheet(props: FoodPickerSheetProps): ReactNode {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <FoodPicker {...props} />
    </Sheet>
  );
}

function FoodPicker({ initialQuery = '', onPick }: FoodPickerSheetProps): ReactNode {
  const { t } = useTranslation('food');
  const locale = useLocale();
  const getCaption = useFoodCaption();
  const [query, setQuery] = useState(initialQuery);
  const { personalFoods, recentFoods } = usePersonalFoods();
  const search = useFoodSearch(query, personalFoods);
  const isSearching = query.trim() !== '';

  function renderEmptyState(): ReactElement {
    if (search.isError) return <CatalogFailure onRetry={search.refetch} />;
    if (isSearching && search.isPending) return <SkeletonList />;
    const state = isSearching ? 'noResults' : 'empty';
    return (
      <StateMessage
        art={magnifierArt}
        title={t(`picker.${state}.title`)}
        message={t(`picker.${state}.message`)}
      />
    );
  }

  return (
    <View style={styles.picker}>
      <Row style={styles.searchRow}>
        <SearchField autoFocus label={t('searchLabel')} value={query} onChangeText={setQuery} />
      </Row>
      <CardList
        items={(isSearching ? search.data : recentFoods) ?? []}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={renderEmptyState()}
        renderRow={(food) => (
          <FoodRow
            art={FOOD_ART[food.art]}
            title={food.name[locale]}
            subtitle={getCaption(food)}
            onPress={() => onPick(food)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { height: 560, flexShrink: 1, gap: spacing.sm },
  searchRow: { paddingHorizontal: spacing.lg },
});
