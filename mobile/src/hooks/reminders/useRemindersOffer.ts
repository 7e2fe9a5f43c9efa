import { remindersOnSetting } from '@dayring/core/reminders/reminderSettings';

import { useDiarySession } from '../../context/DiaryContext';
import { isRemindersOfferDeclinedValue } from '../../stores/reminders/remindersOffer';
import { usePermission } from '../app/usePermission';
import { useShowSaveFailure } from '../app/useShowSaveFailure';
import { useDeviceValue } from '../app/useStoredValue';
import { useSetting } from '../settings/useSetting';
import { useStreak } from '../streak/useStreak';

interface RemindersOffer {
  accept: () => Promise<void>;
  decline: () => Promise<void>;
}

/** Returns null before the first entry, and once the offer or the system's own prompt has been answered. */
export function useRemindersOffer(): RemindersOffer | null {
  const showSaveFailure = useShowSaveFailure();
  const { deviceValues } = useDiarySession();
  const { status, requestPermission } = usePermission('notifications');
  const isDeclined = useDeviceValue(isRemindersOfferDeclinedValue) ?? true;
  const [, saveIsOn] = useSetting(remindersOnSetting);
  const bestStreak = useStreak()?.best ?? 0;
  if (status !== 'undetermined' || isDeclined || bestStreak === 0) return null;

  return {
    async accept() {
      if (await saveIsOn(true)) await requestPermission();
    },
    decline: () => deviceValues.write(isRemindersOfferDeclinedValue, true).catch(showSaveFailure),
  };
}
