import { sortBy } from 'es-toolkit';

import { type PlateCorrection, plateCorrectionRecordType } from './plateCorrection';
import type { DishProposal } from './proposeDishes';
import type { Food } from '../../food/food';
import { type LiveRecord, putRecord, type RecordChange } from '../../records/diaryRecord';

/** Corrections load at start-up, so their number is bounded. */
export const MAX_CORRECTION_COUNT = 150;

export interface ConfirmedDish {
  food: Food;
  grams: number;
  /** Null for a dish that the user added. */
  proposal: DishProposal | null;
}

/** Returns a correction for each dish that the user renamed or resized. A full store reuses its oldest records. */
export function learnFromPlate(
  dishes: readonly ConfirmedDish[],
  corrections: readonly LiveRecord<PlateCorrection>[],
  createId: () => string,
): RecordChange[] {
  const appliedIds = dishes.map(({ proposal }) => proposal?.correctionId);
  const unusedCorrections = sortBy(
    corrections.filter(({ id }) => !appliedIds.includes(id)),
    ['updatedAt'],
  );
  let remainingCapacity = MAX_CORRECTION_COUNT - corrections.length;

  function allocateId(): string {
    remainingCapacity -= 1;
    const evictedCorrection = remainingCapacity < 0 ? unusedCorrections.shift() : undefined;
    return evictedCorrection?.id ?? createId();
  }

  return dishes.flatMap(({ food, grams, proposal }) => {
    if (proposal === null || (food.id === proposal.food.id && grams === proposal.grams)) return [];
    return putRecord(
      plateCorrectionRecordType,
      { id: proposal.correctionId ?? allocateId(), date: null },
      {
        embedding: proposal.region.embedding,
        foodId: food.id,
        grams,
        areaSquareCm: proposal.measuredAreaSquareCm,
      },
    );
  });
}
