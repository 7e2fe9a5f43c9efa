import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDiarySession } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import { useHasProfile } from '../../hooks/profile/useProfile';

/** Keeps the system's labels in the app's language, and one owner's notifications from the next. */
export function NotificationsTask(): ReactNode {
  const { t } = useTranslation('reminders');
  const { notifications } = useServices();
  const session = useDiarySession();
  const hasProfile = useHasProfile();

  useEffect(() => {
    void notifications.setLabels({
      groups: t('groups', { returnObjects: true }),
      waterAction: t('addGlass'),
    });
  }, [notifications, t]);

  // A store listener runs before React renders the next diary, and so before its tasks schedule anything.
  useEffect(
    () =>
      session.state.subscribe(({ diary }, previous) => {
        if (diary.ownerId !== previous.diary.ownerId) void notifications.clearAll();
      }),
    [notifications, session],
  );

  useEffect(() => {
    if (!hasProfile) void notifications.clearAll();
  }, [hasProfile, notifications]);

  return null;
}
