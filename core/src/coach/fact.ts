import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import { type Diet, isAllowedInDiet } from '../food/diet';
import { splitWords } from '../language/normalizeText';
import { stemWord } from '../language/stemWord';
import {
  defineRecordType,
  deleteRecord,
  type DiaryRecord,
  putRecord,
  type RecordChange,
  selectRecords,
} from '../records/diaryRecord';

export const MAX_FACT_SUBJECT_LENGTH = 80;
export const DIET_FACT_ID = 'diet';

/** Something that the user told the coach about their eating. */
export const factSchema = z.object({
  id: z.string().min(1).max(120),
  kind: z.enum(['avoidFood', 'allergy', 'likeFood', 'vegetarian', 'vegan']),
  /** The user's words for the food. It is empty for an eating style. */
  subject: z.string().max(MAX_FACT_SUBJECT_LENGTH),
});
export type Fact = z.infer<typeof factSchema>;

export const coachFactRecordType = defineRecordType('coachFact', factSchema.omit({ id: true }));

/** A food has one id in any inflection, so a new statement about it replaces the old one. */
export function getFoodFactId(subject: string): string {
  return `food:${splitWords(subject).map(stemWord).join('-')}`.slice(0, MAX_FACT_SUBJECT_LENGTH);
}

export function selectFacts(libraryRecords: readonly DiaryRecord[]): Fact[] {
  return sortBy(selectRecords(libraryRecords, coachFactRecordType), ['updatedAt']).map(({ id, data }) => ({
    id,
    ...data,
  }));
}

export function putFact({ id, ...data }: Fact): RecordChange {
  return putRecord(coachFactRecordType, { id, date: null }, data);
}

export function deleteFact(id: string): RecordChange {
  return deleteRecord(coachFactRecordType, { id, date: null });
}

/** Returns the stricter of the profile's eating style and the one that the user stated. */
export function resolveDiet(profileDiet: Diet, facts: readonly Fact[]): Diet {
  const statedDiet = facts.map(({ kind }) => kind).find((kind) => kind === 'vegetarian' || kind === 'vegan');
  return statedDiet === undefined || isAllowedInDiet(profileDiet, statedDiet) ? profileDiet : statedDiet;
}
