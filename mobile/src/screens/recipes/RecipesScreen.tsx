import { pickRecipes, type RecipeFilter } from '@dayring/core/recipes/pickRecipes';
import moonArt from '@lobehub/fluent-emoji-3d/assets/1f319.webp';
import magnifierArt from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogFailure } from '../../components/food/CatalogFailure';
import { RecipeFilters } from '../../components/recipes/RecipeFilters';
import { RecipeGrid } from '../../components/recipes/RecipeGrid';
import { Notice } from '../../components/ui/Notice';
import { ListScreen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SkeletonList } from '../../components/ui/Skeleton';
import { StateMessage } from '../../components/ui/StateMessage';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useFormat } from '../../hooks/app/useFormat';
import { useDayBudget } from '../../hooks/diary/useDayBudget';
import { useProfile } from '../../hooks/profile/useProfile';
import { useRecipes } from '../../hooks/recipes/useRecipes';

const LITTLE_LEFT_KCAL = 200;

export function RecipesScreen(): ReactNode {
  const { t } = useTranslation('recipes');
  const { formatKcal } = useFormat();
  const { diet, targets } = useProfile();
  const remainder = useDayBudget(useSelectedDate().date)?.remainder ?? targets;
  const recipesQuery = useRecipes();

  const [filter, setFilter] = useState<RecipeFilter>({ query: '', diet, slot: null, mustFitRemainder: true });
  const changeFilter = (change: Partial<RecipeFilter>): void => setFilter({ ...filter, ...change });
  const recipes = pickRecipes(recipesQuery.data ?? [], filter, remainder);

  function renderStatus(): ReactNode {
    if (recipesQuery.isPending) return <SkeletonList />;
    if (recipesQuery.isError) return <CatalogFailure onRetry={recipesQuery.refetch} />;
    if (filter.mustFitRemainder && remainder.kcal < LITTLE_LEFT_KCAL) {
      const Message = recipes.length > 0 ? Notice : StateMessage;
      const action = {
        label: t('littleLeft.action'),
        onPress: () => changeFilter({ mustFitRemainder: false }),
      };
      return (
        <Message
          art={moonArt}
          title={t('littleLeft.title')}
          message={t('littleLeft.message')}
          action={action}
        />
      );
    }
    if (recipes.length > 0) return null;

    const clearFilter = (): void => setFilter({ query: '', diet, slot: null, mustFitRemainder: false });
    return (
      <StateMessage
        art={magnifierArt}
        title={t('noResults.title')}
        message={t('noResults.message')}
        action={{ label: t('noResults.action'), onPress: clearFilter }}
      />
    );
  }

  const subtitle = remainder.kcal >= 1 ? t('left', { kcal: formatKcal(remainder.kcal) }) : t('nothingLeft');
  return (
    <ListScreen header={<ScreenHeader title={t('title')} subtitle={subtitle} />}>
      <RecipeFilters filter={filter} onChange={changeFilter} />
      <RecipeGrid recipes={recipes} header={<>{renderStatus()}</>} />
    </ListScreen>
  );
}
