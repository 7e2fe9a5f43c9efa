import type { Food } from '@dayring/core/food/food';
import { calculateNutrients } from '@dayring/core/food/nutrients';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DishAmountInput } from './DishAmountInput';
import { DishOptions } from './DishOptions';
import { DishPickerSheet } from './DishPickerSheet';
import { FOOD_ART } from '../../../constants/foodArt';
import { spacing } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/app/useFormat';
import type { DraftDish, PlateDraft } from '../../../hooks/photo/usePlateDraft';
import { ArtTile } from '../../ui/Art';
import { Card } from '../../ui/Card';
import { FieldError } from '../../ui/FieldError';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function DishCard({ dish, draft }: { dish: DraftDish; draft: PlateDraft }): ReactNode {
  const { t } = useTranslation(['photo', 'food']);
  const { locale, formatKcal } = useFormat();
  const [isChoosing, setIsChoosing] = useState(false);
  const { food, grams, proposal } = dish;
  const name = food.name[locale];
  const isRemembered = proposal !== null && proposal.correctionId !== null && proposal.food.id === food.id;
  const caption = compact([
    grams === null ? '—' : formatKcal(calculateNutrients(food.per100, grams).kcal),
    food.source === 'ai' && t('food:sources.ai'),
    isRemembered && t('plate.remembered'),
  ]).join(' · ');

  function openChoices(): void {
    draft.selectDish(dish);
    setIsChoosing(true);
  }

  function chooseFood(chosenFood: Food): void {
    draft.setFood(dish, chosenFood);
    setIsChoosing(false);
  }

  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="sm">
        <Touchable
          aria-label={t('plate.changeDish', { name, caption })}
          onPress={openChoices}
          style={styles.food}
        >
          <ArtTile source={FOOD_ART[food.art]} />
          <Column grow>
            <Row gap="xs">
              <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Icon name="chevron-down" size={15} />
            </Row>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </Column>
        </Touchable>
        <DishAmountInput dish={dish} draft={draft} />
      </Row>
      <FieldError message={dish.amountError} align="right" />
      {dish.id === draft.selectedId && <DishOptions dish={dish} draft={draft} />}
      {isChoosing && (
        <DishPickerSheet
          title={t('plate.chooseDishTitle')}
          currentFood={food}
          choices={proposal?.choices ?? []}
          onPick={chooseFood}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  food: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flexShrink: 1 },
});
