import type { ExchangeAddress } from '@dayring/core/coach/chatMessage';
import type { MealDraft } from '@dayring/core/meals/mealDraft';
import { useTranslation } from 'react-i18next';

import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { confirmDraft, discardDraft, updateDraft } from '../../stores/coach/drafts';
import { useReportWrite } from '../diary/useSave';

/** Each action resolves to whether it was stored. */
interface DraftActions {
  updateDraft: (fields: Partial<MealDraft>) => Promise<boolean>;
  confirmDraft: () => Promise<boolean>;
  discardDraft: () => Promise<boolean>;
}

export function useDraftActions(address: ExchangeAddress): DraftActions {
  const { t } = useTranslation('coach');
  const { clock } = useServices();
  const diary = useDiary();
  const reportWrite = useReportWrite();

  return {
    updateDraft: (fields) => reportWrite(updateDraft(diary, address, fields)),
    confirmDraft: () =>
      reportWrite(confirmDraft({ diary, clock }, address), { undoMessage: t('draft.statuses.logged') }),
    discardDraft: () => reportWrite(discardDraft(diary, address), { undoMessage: t('draft.discardedToast') }),
  };
}
