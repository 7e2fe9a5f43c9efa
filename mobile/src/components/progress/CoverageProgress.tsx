import {
  COVERAGE_NAMES,
  type ExpenditureCoverage,
  REQUIRED_COVERAGE,
} from '@dayring/core/progress/expenditure';
import boltArt from '@lobehub/fluent-emoji-3d/assets/26a1.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';

/** What is still needed before the expenditure can be measured. */
export function CoverageProgress({ coverage }: { coverage: ExpenditureCoverage }): ReactNode {
  const { t } = useTranslation('progress');
  return (
    <Column gap="md">
      <StateMessage
        art={boltArt}
        title={t('expenditure.pendingTitle')}
        message={t('expenditure.pendingMessage')}
      />
      <Card gap="lg">
        {COVERAGE_NAMES.map((name) => {
          const requiredCount = REQUIRED_COVERAGE[name];
          const count = Math.min(coverage[name], requiredCount);
          const label = t(`expenditure.coverage.${name}`);
          return (
            <Column key={name} gap="sm">
              <Row justify="space-between" wrap>
                <Text variant="bodyStrong">{label}</Text>
                <Text color="textSecondary">{`${count} / ${requiredCount}`}</Text>
              </Row>
              <ProgressBar progress={count / requiredCount} color="success" label={label} />
            </Column>
          );
        })}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('expenditure.method')}
      </Text>
    </Column>
  );
}
