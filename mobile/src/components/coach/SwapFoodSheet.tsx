import type { Food } from '@dayring/core/food/food';
import type { DraftLine } from '@dayring/core/meals/mealDraft';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FOOD_ART } from '../../constants/foodArt';
import { useLocale } from '../../hooks/app/useLocale';
import { useFoodCaption } from '../../hooks/food/useFoodCaption';
import { FoodPickerSheet } from '../food/FoodPickerSheet';
import { ListGroup, ListRow } from '../ui/List';
import { Sheet, SheetBody } from '../ui/Sheet';

interface SwapFoodSheetProps {
  line: DraftLine;
  onPick: (food: Food) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Offers the other foods that a line's words may mean, then the whole catalogue. */
export function SwapFoodSheet({ line, onPick, onRemove, onClose }: SwapFoodSheetProps): ReactNode {
  const { t } = useTranslation('coach');
  const locale = useLocale();
  const getCaption = useFoodCaption();
  const [isSearching, setIsSearching] = useState(false);
  if (isSearching)
    return (
      <FoodPickerSheet
        title={t('draft.swapTitle')}
        initialQuery={line.foodText}
        onPick={onPick}
        onClose={onClose}
      />
    );

  return (
    <Sheet title={line.food.name[locale]} onClose={onClose}>
      <SheetBody>
        <ListGroup>
          <ListRow
            icon="search-outline"
            title={t('draft.searchOther')}
            onPress={() => setIsSearching(true)}
          />
          <ListRow
            icon="trash-outline"
            title={t('draft.remove')}
            isDestructive
            trailing={false}
            onPress={onRemove}
          />
        </ListGroup>
        {line.alternatives.length > 0 && (
          <ListGroup title={t('draft.swapTitle')}>
            {line.alternatives.map((food) => (
              <ListRow
                key={food.id}
                art={FOOD_ART[food.art]}
                title={food.name[locale]}
                subtitle={getCaption(food)}
                trailing={false}
                onPress={() => onPick(food)}
              />
            ))}
          </ListGroup>
        )}
      </SheetBody>
    </Sheet>
  );
}
