import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useServices } from '../../context/ServicesContext';
import { type DiarySession, openDiarySession } from '../../stores/diary/diarySession';

/** Opens the diary. Returns null until it is ready. */
export function useOpenedSession(): DiarySession | null {
  const services = useServices();
  const { showBoundary } = useErrorBoundary();
  const [session, setSession] = useState<DiarySession | null>(null);

  useEffect(() => void openDiarySession(services).then(setSession, showBoundary), [services, showBoundary]);
  return session;
}
