import { WATER_ML_RANGE } from '@dayring/core/water/waterLog';
import { getWaterPresetMl } from '@dayring/core/water/waterPresets';
import dropletArt from '@lobehub/fluent-emoji-3d/assets/1f4a7.webp';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { LinkConfirmation } from '../../components/widgets/LinkConfirmation';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useWaterActions } from '../../hooks/water/useWaterActions';

export function LogWaterScreen({ route }: StaticScreenProps<{ ml?: string } | undefined>): ReactNode {
  const { unitSystem } = useFormat();
  const { addWater } = useWaterActions();
  const today = useToday();
  return (
    <LinkConfirmation
      key={route.params?.ml}
      kind="water"
      art={dropletArt}
      measure="volume"
      range={WATER_ML_RANGE}
      linkText={route.params?.ml}
      defaultValue={getWaterPresetMl('glass', unitSystem)}
      onConfirm={(ml) => addWater(today, ml)}
    />
  );
}
