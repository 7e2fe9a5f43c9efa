import type { Plan } from '@dayring/core/billing/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation('billing');
  const { colors } = useTheme();
  const { title, displayPrice, term, freePeriod } = plan;

  return (
    <Card style={[styles.card, { borderColor: colors.primary }]}>
      <Row gap="md">
        <Column grow gap="xxs">
          <Text variant="cardTitle">{title}</Text>
          <Text variant="captionStrong" color={freePeriod ? 'successText' : 'textSecondary'}>
            {freePeriod
              ? t('plan.free', { period: t(`period.${freePeriod.unit}`, { count: freePeriod.count }) })
              : t('plan.cancelAnyTime')}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="heading">{displayPrice}</Text>
          <Text variant="caption" color="textSecondary">
            {term.count === 1
              ? t(`plan.per.${term.unit}`)
              : t('plan.every', { period: t(`period.${term.unit}`, { count: term.count }) })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 2, borderRadius: radius.button, paddingVertical: spacing.md },
});
