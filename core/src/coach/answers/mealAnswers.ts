import type { CoachCatalog } from './question';
import { createPhraseSkipper } from '../../language/phraseReader';
import { joinTokens, tokenizeText } from '../../language/tokenize';
import { correctMealDraft } from '../../meals/correctMealDraft';
import { createMealDraft } from '../../meals/createMealDraft';
import type { MealContext } from '../../meals/mealContext';
import { type MealDraft, sumDraftLines } from '../../meals/mealDraft';
import type { CoachRequest } from '../coachContract';
import { asQuantity, createReply, type Reply } from '../reply';
import { ENGLISH_COACH } from '../vocabulary/english';
import { RUSSIAN_COACH } from '../vocabulary/russian';

const skipLoggingRequest = createPhraseSkipper(ENGLISH_COACH.loggingRequests, RUSSIAN_COACH.loggingRequests);

/** Turns "Can you log two eggs?" into "two eggs", since the meal parser refuses questions. */
function removeLoggingRequest({ text, locale }: CoachRequest): string {
  const tokens = tokenizeText(text, locale).filter((token) => token.text !== '?');
  const mealIndex = skipLoggingRequest(tokens, 0);
  return mealIndex === 0 ? text : joinTokens(tokens.slice(mealIndex));
}

function createMealContext(
  { locale, today, minuteOfDay, log }: CoachRequest,
  catalog: CoachCatalog,
): MealContext {
  return { locale, today, minuteOfDay, catalog, personalFoods: log.personalFoods };
}

function createDraftReply(draft: MealDraft, key: 'draft' | 'draftCorrected'): Reply {
  const hasUnresolvedParts = draft.unresolvedParts.length > 0;
  if (draft.lines.length === 0)
    return hasUnresolvedParts ? { ...createReply('draftUnresolved'), draft } : createReply('draftEmptied');

  const amount = asQuantity('kcal', sumDraftLines(draft.lines).kcal);
  return { ...createReply(hasUnresolvedParts ? 'draftIncomplete' : key, { amount }), draft };
}

/** Returns null unless the request has an open draft and its text corrects it. */
export async function answerCorrection(request: CoachRequest, catalog: CoachCatalog): Promise<Reply | null> {
  if (request.openDraft === null) return null;
  const draft = await correctMealDraft(request.openDraft, request.text, createMealContext(request, catalog));
  return draft === null ? null : { ...createDraftReply(draft, 'draftCorrected'), replacesDraft: true };
}

/** Returns null unless the request's text describes a meal. */
export async function answerMeal(request: CoachRequest, catalog: CoachCatalog): Promise<Reply | null> {
  const draft = await createMealDraft(removeLoggingRequest(request), createMealContext(request, catalog));
  return draft === null ? null : createDraftReply(draft, 'draft');
}
