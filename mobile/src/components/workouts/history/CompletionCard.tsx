import partyArt from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Art } from '../../ui/Art';
import { Confetti } from '../../ui/Confetti';
import { GradientCard } from '../../ui/GradientCard';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function CompletionCard(): ReactNode {
  const { t } = useTranslation('workouts');
  return (
    <GradientCard>
      <Column align="center" gap="xs">
        <Art source={partyArt} size={72} />
        <Text role="heading" variant="heading" align="center">
          {t('summary.complete')}
        </Text>
        <Text variant="caption" align="center">
          {t('summary.completeMessage')}
        </Text>
      </Column>
      <Confetti />
    </GradientCard>
  );
}
