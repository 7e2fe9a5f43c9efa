import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';
import type { DiarySession } from '../stores/diary/diarySession';
import type { DiaryStore } from '../stores/diary/diaryStore';

export const DiaryContext = createContext<DiarySession | null>(null);
DiaryContext.displayName = 'DiaryContext';

export function useDiarySession(): DiarySession {
  return useRequiredContext(DiaryContext);
}

/** Returns the diary of whoever is signed in, or the guest's. */
export function useDiary(): DiaryStore {
  return useStore(useDiarySession().state, ({ diary }) => diary);
}
