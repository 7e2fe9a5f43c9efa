import { getDefaultAmount } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import bookmarkArt from '@lobehub/fluent-emoji-3d/assets/1f516.webp';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodRow } from '../../components/food/FoodRow';
import { PortionSheet } from '../../components/food/PortionSheet';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { IconButton } from '../../components/ui/IconButton';
import { ListScreen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Row } from '../../components/ui/Stack';
import { StateMessage } from '../../components/ui/StateMessage';
import { FOOD_ART } from '../../constants/foodArt';
import { useLocale } from '../../hooks/app/useLocale';
import { useFoodCaption } from '../../hooks/food/useFoodCaption';
import { useOwnDish, useOwnFoods } from '../../hooks/food/useOwnFoods';

export function MyFoodsScreen(): ReactNode {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const ownFoods = useOwnFoods();
  const [openedFood, setOpenedFood] = useState<Food | null>(null);
  const closeSheet = (): void => setOpenedFood(null);

  const footer = (
    <Row gap="sm" align="stretch">
      <Button
        variant="secondary"
        label={t('myFoods.newDish')}
        onPress={() => navigation.navigate('DishEditor')}
        style={styles.button}
      />
      <Button
        label={t('myFoods.newFood')}
        onPress={() => navigation.navigate('FoodEditor')}
        style={styles.button}
      />
    </Row>
  );

  return (
    <ListScreen header={<ScreenHeader title={t('myFoods.title')} />} footer={footer}>
      {ownFoods.length === 0 ? (
        <StateMessage
          art={bookmarkArt}
          title={t('search.empty.own.title')}
          message={t('search.empty.own.message')}
        />
      ) : (
        <CardList
          items={ownFoods}
          keyExtractor={({ id }) => id}
          renderRow={(food) => <OwnFoodRow food={food} onPress={() => setOpenedFood(food)} />}
        />
      )}
      {openedFood && (
        <PortionSheet
          food={openedFood}
          initialAmount={getDefaultAmount(openedFood.portions)}
          createdVia="search"
          onLogged={closeSheet}
          onClose={closeSheet}
        />
      )}
    </ListScreen>
  );
}

function OwnFoodRow({ food, onPress }: { food: Food; onPress: () => void }): ReactNode {
  const { t } = useTranslation('food');
  const navigation = useNavigation();
  const getCaption = useFoodCaption();
  const isDish = useOwnDish(food.id) !== undefined;
  const name = food.name[useLocale()];
  const openEditor = (): void =>
    isDish ? navigation.navigate('DishEditor', { food }) : navigation.navigate('FoodEditor', { food });

  return (
    <FoodRow
      art={FOOD_ART[food.art]}
      title={name}
      subtitle={getCaption(food, { isOriginHidden: food.source === 'user' })}
      onPress={onPress}
      action={
        <IconButton icon="pencil" variant="fill" label={t('myFoods.edit', { name })} onPress={openEditor} />
      }
    />
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
