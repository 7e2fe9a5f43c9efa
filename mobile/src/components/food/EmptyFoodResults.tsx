import magnifierArt from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import bookmarkArt from '@lobehub/fluent-emoji-3d/assets/1f516.webp';
import heartArt from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { useNavigation } from '@react-navigation/native';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogFailure } from './CatalogFailure';
import { FOOD_ART } from '../../constants/foodArt';
import type { FoodList, FoodResults } from '../../hooks/food/useFoodResults';
import { SkeletonList } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';

const LIST_ART: Record<FoodList, number> = { recent: FOOD_ART.salad, favorites: heartArt, own: bookmarkArt };

/** What the search screen shows when it has no rows. */
export function EmptyFoodResults({
  list,
  foodText,
  results,
  hasFailed,
  retrySearch,
}: FoodResults & { list: FoodList }): ReactNode {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  if (hasFailed) return <CatalogFailure onRetry={retrySearch} />;
  if (results === undefined) return <SkeletonList />;

  const createAction = {
    label: t('myFoods.newFood'),
    onPress: () => navigation.navigate('FoodEditor', { name: upperFirst(foodText) }),
  };
  if (foodText !== '') {
    return (
      <StateMessage
        art={magnifierArt}
        title={t('search.noResults.title')}
        message={t('search.noResults.message')}
        action={createAction}
      />
    );
  }

  return (
    <StateMessage
      art={LIST_ART[list]}
      title={t(`search.empty.${list}.title`)}
      message={t(`search.empty.${list}.message`)}
      action={list === 'own' ? createAction : undefined}
    />
  );
}
