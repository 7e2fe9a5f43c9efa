import { getWaterPresetMl } from '@dayring/core/water/waterPresets';
import { attemptAsync } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenDestination } from './useOpenDestination';
import { useDiary } from '../../context/DiaryContext';
import { useServices } from '../../context/ServicesContext';
import type { NotificationResponse } from '../../services/notifications/notifications';
import { logNotificationWater } from '../../stores/reminders/logNotificationWater';
import { useFormat } from '../app/useFormat';
import { useReportWrite } from '../diary/useSave';

/** Acts on each tap on a notification or its button, including the one that started the app. */
export function useNotificationResponses(): void {
  const { t } = useTranslation('water');
  const { formatMeasure, unitSystem } = useFormat();
  const { notifications } = useServices();
  const diary = useDiary();
  const reportWrite = useReportWrite();
  const openDestination = useOpenDestination();

  async function addGlass(response: NotificationResponse): Promise<void> {
    const ml = getWaterPresetMl('glass', unitSystem);
    const write = logNotificationWater(diary, response, ml);
    const [, undoChanges] = await attemptAsync(() => write);
    const isRepeatedResponse = undoChanges?.length === 0;
    if (isRepeatedResponse) return;
    await reportWrite(write, { undoMessage: t('added', { amount: formatMeasure('volume', ml) }) });
  }

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    if (response.action === 'addWater') void addGlass(response);
    if (response.notification.destination) openDestination(response.notification.destination);
  });

  useEffect(() => {
    void notifications.takeLaunchResponse().then((response) => response && handleResponse(response));
    return notifications.subscribe((response) => handleResponse(response));
  }, [notifications]);
}
