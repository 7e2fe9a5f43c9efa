import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnimatedNumber } from '../../ui/AnimatedNumber';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface PlateHeadingProps {
  dishCount: number;
  kcal: number;
  hasPlateScale: boolean;
}

export function PlateHeading({ dishCount, kcal, hasPlateScale }: PlateHeadingProps): ReactNode {
  const { t } = useTranslation(['photo', 'common']);
  const estimateNote = t(hasPlateScale ? 'plate.checkWeights' : 'plate.checkRoughWeights');
  return (
    <Column>
      <Row gap="xs" align="baseline">
        <Column grow>
          <Text role="heading" variant="heading">
            {dishCount > 0 ? t('plate.dishCount', { count: dishCount }) : t('plate.empty.title')}
          </Text>
        </Column>
        <AnimatedNumber variant="heading" value={kcal} />
        <Text variant="caption" color="textSecondary">
          {t('common:units.kcal')}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {dishCount > 0 ? estimateNote : t('plate.empty.message')}
      </Text>
    </Column>
  );
}
