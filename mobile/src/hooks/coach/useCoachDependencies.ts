import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import type { CoachDependencies } from '../../stores/coach/coachDependencies';
import { useLocale } from '../app/useLocale';

export function useCoachDependencies(): CoachDependencies {
  const { api, catalog, clock, createId } = useServices();
  return { api, catalog, clock, createId, diary: useDiary(), locale: useLocale() };
}
