import { GRAMS_RANGE } from '@dayring/core/food/amount';
import type { Food } from '@dayring/core/food/food';
import { getStandardPortionGrams } from '@dayring/core/photo/plate/portionEstimate';
import { type DishProposal, estimateChoiceGrams } from '@dayring/core/photo/plate/proposeDishes';
import type { Measure } from '@dayring/core/units/units';
import { useState } from 'react';

import { useFormat } from '../app/useFormat';
import { useNumberSchema } from '../app/useNumberSchema';

interface AmountField {
  /** In the user's unit. */
  amountText: string;
  /** Null while the text is invalid. */
  grams: number | null;
  amountError: string | undefined;
}

export interface DraftDish extends AmountField {
  id: number;
  food: Food;
  /** Null for a dish that the user added. */
  proposal: DishProposal | null;
  isRemoved: boolean;
  /** A weight that the user set stays when the food changes. */
  isAmountEdited: boolean;
}

export interface PlateDraft {
  dishes: DraftDish[];
  selectedId: number | undefined;
  hasChanges: boolean;
  selectDish: (dish: DraftDish) => void;
  addDish: (food: Food) => void;
  setFood: (dish: DraftDish, food: Food) => void;
  setGrams: (dish: DraftDish, grams: number) => void;
  setAmountText: (dish: DraftDish, text: string) => void;
  setRemoved: (dish: DraftDish, isRemoved: boolean) => void;
}

export function getAmountMeasure(food: Food): Measure {
  return food.isLiquid ? 'volume' : 'foodWeight';
}

/** Holds the dishes of a plate while the user corrects them. */
export function usePlateDraft(proposals: readonly DishProposal[]): PlateDraft {
  const { units, formatInput } = useFormat();
  const createNumberSchema = useNumberSchema();

  function createAmountField(food: Food, grams: number): AmountField {
    return { amountText: formatInput(grams, units[getAmountMeasure(food)]), grams, amountError: undefined };
  }

  const [initialDishes] = useState<DraftDish[]>(() =>
    proposals.map((proposal, id) => ({
      id,
      food: proposal.food,
      proposal,
      isRemoved: false,
      isAmountEdited: false,
      ...createAmountField(proposal.food, proposal.grams),
    })),
  );
  const [allDishes, setAllDishes] = useState(initialDishes);
  const [selectedId, setSelectedId] = useState(0);
  const dishes = allDishes.filter(({ isRemoved }) => !isRemoved);

  function updateDish({ id }: DraftDish, changes: Partial<DraftDish>): void {
    setAllDishes((current) => current.map((dish) => (dish.id === id ? { ...dish, ...changes } : dish)));
  }

  return {
    dishes,
    selectedId: dishes.some(({ id }) => id === selectedId) ? selectedId : dishes[0]?.id,
    hasChanges: allDishes !== initialDishes,
    selectDish: (dish) => setSelectedId(dish.id),
    addDish: (food) => {
      const id = allDishes.length;
      const amountField = createAmountField(food, getStandardPortionGrams(food));
      setAllDishes([
        ...allDishes,
        { id, food, proposal: null, isRemoved: false, isAmountEdited: false, ...amountField },
      ]);
      setSelectedId(id);
    },
    setFood: (dish, food) => {
      const estimatedGrams =
        dish.proposal && !dish.isAmountEdited ? estimateChoiceGrams(dish.proposal, food) : null;
      const grams = estimatedGrams ?? dish.grams ?? getStandardPortionGrams(food);
      updateDish(dish, { food, ...createAmountField(food, grams) });
    },
    setGrams: (dish, grams) =>
      updateDish(dish, { ...createAmountField(dish.food, grams), isAmountEdited: true }),
    setAmountText: (dish, amountText) => {
      const schema = createNumberSchema(GRAMS_RANGE, { unit: units[getAmountMeasure(dish.food)] });
      const { data, error } = schema.safeParse(amountText);
      updateDish(dish, {
        amountText,
        grams: data ?? null,
        amountError: error?.issues[0]?.message,
        isAmountEdited: true,
      });
    },
    setRemoved: (dish, isRemoved) => updateDish(dish, { isRemoved }),
  };
}
