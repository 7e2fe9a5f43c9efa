import type { Food } from '@dayring/core/food/food';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FOOD_ART } from '../../constants/foodArt';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { useLocale } from '../../hooks/app/useLocale';
import { useFavorite } from '../../hooks/food/useFavorites';
import { useFoodCaption } from '../../hooks/food/useFoodCaption';
import { ArtTile } from '../ui/Art';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const LONG_NAME_LENGTH = 22;
const NARROW_LONG_NAME_LENGTH = 14;

export function FoodHeading({ food }: { food: Food }): ReactNode {
  const { t } = useTranslation('food');
  const { isFavorite, toggleFavorite } = useFavorite(food);
  const getCaption = useFoodCaption();
  const name = food.name[useLocale()];
  const isNarrow = useIsNarrowScreen();
  const isLong = name.length > (isNarrow ? NARROW_LONG_NAME_LENGTH : LONG_NAME_LENGTH);

  return (
    <Row gap="md">
      <ArtTile source={FOOD_ART[food.art]} size={isNarrow ? 44 : 56} />
      <Column grow>
        <Text role="heading" variant={isLong ? 'cardTitle' : 'heading'}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {getCaption(food)}
        </Text>
      </Column>
      <IconButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        label={t(isFavorite ? 'removeFavorite' : 'addFavorite')}
        onPress={toggleFavorite}
      />
    </Row>
  );
}
