import type { MealSlot } from '@dayring/core/diary/mealSlot';
import { GRAMS_RANGE } from '@dayring/core/food/amount';
import { isInRange } from '@dayring/core/units/numberRange';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInput } from 'react-native';

import { EmptyFoodResults } from '../../components/food/EmptyFoodResults';
import { FoodResultRow } from '../../components/food/FoodResultRow';
import { PortionSheet } from '../../components/food/PortionSheet';
import { SlotControl } from '../../components/food/SlotControl';
import { CardList } from '../../components/ui/CardList';
import { Chip, ChipScroller } from '../../components/ui/Chip';
import { ListScreen } from '../../components/ui/Screen';
import { HeaderBar } from '../../components/ui/ScreenHeader';
import { SearchField } from '../../components/ui/SearchField';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { usePressGuard } from '../../components/ui/usePressGuard';
import { spacing } from '../../constants/tokens';
import { useSelectedDate } from '../../context/SelectedDateContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useCurrentSlot } from '../../hooks/diary/useCurrentSlot';
import { useEntryActions } from '../../hooks/diary/useEntryActions';
import { FOOD_LISTS, type FoodList, useFoodResults } from '../../hooks/food/useFoodResults';
import type { FoodWithAmount } from '../../hooks/food/usePersonalFoods';

export function FoodSearchScreen({
  route,
}: StaticScreenProps<{ slot?: MealSlot; query?: string } | undefined>): ReactNode {
  const { t } = useTranslation('food');
  const { formatDay } = useFormat();
  const { date } = useSelectedDate();
  const { logFoods } = useEntryActions();
  const today = useToday();
  const currentSlot = useCurrentSlot();
  const guardPress = usePressGuard();
  const searchField = useRef<TextInput>(null);

  const [query, setQuery] = useState(route.params?.query ?? '');
  const [slot, setSlot] = useState(route.params?.slot ?? currentSlot);
  const [list, setList] = useState<FoodList>('recent');
  const [openedResult, setOpenedResult] = useState<FoodWithAmount | null>(null);
  const foodResults = useFoodResults(query, list);

  function openResult(result: FoodWithAmount): void {
    Keyboard.dismiss();
    setOpenedResult(result);
  }

  function prepareNextSearch(): void {
    setOpenedResult(null);
    setQuery('');
    searchField.current?.focus();
  }

  async function logResult(result: FoodWithAmount): Promise<boolean> {
    // The sheet explains an amount that is out of range.
    if (!isInRange(result.amount.grams, GRAMS_RANGE)) {
      openResult(result);
      return false;
    }
    const isLogged = await logFoods(date, [{ ...result, slot, createdVia: 'search' }]);
    if (isLogged) prepareNextSearch();
    return isLogged;
  }

  const header = (
    <HeaderBar>
      <SearchField
        ref={searchField}
        autoFocus
        label={t('searchLabel')}
        value={query}
        onChangeText={setQuery}
      />
    </HeaderBar>
  );

  return (
    <ListScreen header={header}>
      <Column gap="xs" style={styles.filters}>
        {date !== today && (
          <Text variant="captionStrong" align="center">
            {formatDay(date, today)}
          </Text>
        )}
        <SlotControl slot={slot} onChange={setSlot} />
        {foodResults.foodText === '' && (
          <ChipScroller>
            {FOOD_LISTS.map((name) => (
              <Chip
                key={name}
                variant="card"
                label={t(`search.lists.${name}`)}
                isSelected={name === list}
                onPress={() => setList(name)}
              />
            ))}
          </ChipScroller>
        )}
      </Column>
      <CardList
        items={foodResults.results ?? []}
        keyExtractor={({ food }) => food.id}
        renderRow={(result) => (
          <FoodResultRow
            {...result}
            onOpen={() => openResult(result)}
            onLog={() => guardPress(() => logResult(result))}
          />
        )}
        ListEmptyComponent={<EmptyFoodResults {...foodResults} list={list} />}
      />
      {openedResult && (
        <PortionSheet
          food={openedResult.food}
          initialAmount={openedResult.amount}
          initialSlot={slot}
          createdVia="search"
          onLogged={prepareNextSearch}
          onClose={() => setOpenedResult(null)}
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
