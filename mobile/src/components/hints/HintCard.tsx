import { getWaterPresetMl } from '@dayring/core/water/waterPresets';
import bulbArt from '@lobehub/fluent-emoji-3d/assets/1f4a1.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSelectedDate } from '../../context/SelectedDateContext';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useActiveHint } from '../../hooks/hints/useHints';
import { useOpenDestination } from '../../hooks/reminders/useOpenDestination';
import { useWaterActions } from '../../hooks/water/useWaterActions';
import { Notice } from '../ui/Notice';

export function HintCard(): ReactNode {
  const { t } = useTranslation('hints');
  const { unitSystem } = useFormat();
  const today = useToday();
  const { date } = useSelectedDate();
  const hint = useActiveHint();
  const openDestination = useOpenDestination();
  const { addWater } = useWaterActions();
  if (hint === null || date !== today) return null;

  const { kind, title, body, destination, dismiss } = hint;

  async function followHint(): Promise<void> {
    if (kind !== 'water') openDestination(destination);
    else if (await addWater(today, getWaterPresetMl('glass', unitSystem))) await dismiss();
  }

  return (
    <Notice
      art={bulbArt}
      title={title}
      message={body}
      action={{ label: t(`${kind}.action`), onPress: followHint }}
      secondaryAction={{ label: t('dismiss'), onPress: dismiss }}
    />
  );
}
