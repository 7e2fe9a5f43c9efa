import { isNutrient } from '@dayring/core/coach/metric';
import type { CardOfType } from '@dayring/core/coach/reply';
import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { METRIC_COLORS } from './metricColors';
import { FOOD_ART } from '../../constants/foodArt';
import type { ColorName } from '../../constants/themes';
import type { ReplyFormatter } from '../../locales/replyFormatter';
import { ArtTile } from '../ui/Art';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface RowsProps<Type extends 'progress' | 'shares' | 'list'> {
  card: CardOfType<Type>;
  formatter: ReplyFormatter;
}

export function ProgressRows({ card, formatter: { formatQuantity } }: RowsProps<'progress'>): ReactNode {
  const { t } = useTranslation(['common', 'water']);
  return card.rows.map(({ metric, value, target }) => (
    <MeterRow
      key={metric}
      label={isNutrient(metric) ? t(`nutrients.${metric}`) : t('water:title')}
      valueText={formatQuantity(metric, value)}
      targetText={formatQuantity(metric, target)}
      progress={value / Math.max(1, value, target)}
      color={METRIC_COLORS[metric]}
    />
  ));
}

export function ShareRows({ card: { metric, rows }, formatter }: RowsProps<'shares'>): ReactNode {
  const maxValue = Math.max(1, ...rows.map(({ value }) => value));
  return rows.map(({ label, value }, index) => (
    <MeterRow
      key={index}
      label={upperFirst(formatter.formatValue(label))}
      valueText={formatter.formatQuantity(metric, value)}
      progress={value / maxValue}
      color={METRIC_COLORS[metric]}
    />
  ));
}

export function ListRows({ card, formatter: { formatValue } }: RowsProps<'list'>): ReactNode {
  return (
    <Column gap="sm">
      {card.rows.map(({ art, title, value }, index) => (
        <Row key={index} gap="md">
          {art !== null && <ArtTile source={FOOD_ART[art]} size={34} />}
          <Column grow>
            <Text variant="captionStrong" numberOfLines={2}>
              {formatValue(title)}
            </Text>
          </Column>
          <Text variant="caption" color="textSecondary" isTabular>
            {formatValue(value)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

interface MeterRowProps {
  label: string;
  valueText: string;
  targetText?: string;
  progress: number;
  color: ColorName;
}

function MeterRow({ label, valueText, targetText, progress, color }: MeterRowProps): ReactNode {
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="caption" color="textSecondary">
          <Text variant="captionStrong">{valueText}</Text>
          {targetText !== undefined && ` / ${targetText}`}
        </Text>
      </Row>
      <ProgressBar progress={progress} label={label} color={color} height={6} />
    </Column>
  );
}
