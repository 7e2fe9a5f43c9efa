import type { WidgetBar, WidgetCard, WidgetKind } from '@dayring/core/widgets/snapshot';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Ring } from '../ui/Ring';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const ICONS: Record<WidgetKind, IconName> = { calories: 'restaurant', weight: 'scale', streak: 'flame' };

/** Draws a home-screen widget inside the app, from the card that the real one shows. */
export function WidgetPreview({ card }: { card: WidgetCard }): ReactNode {
  const isNarrow = useIsNarrowScreen();
  const bars = card.bars.map((bar) => <Bar key={bar.label} bar={bar} />);

  if (card.ringProgress !== undefined) {
    return (
      <Card>
        <Row gap={isNarrow ? 'md' : 'lg'}>
          <Ring progress={card.ringProgress} size={isNarrow ? 114 : 124} thickness={11} color="accent">
            <Text variant="heading" maxFontSizeMultiplier={1}>
              {card.value}
            </Text>
            <Text
              variant="micro"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1}
              style={styles.ringCaption}
            >
              {card.caption}
            </Text>
          </Ring>
          <Column grow gap="md">
            {bars}
          </Column>
        </Row>
      </Card>
    );
  }
  return (
    <Card gap="md" style={[styles.smallWidget, isNarrow && styles.narrowWidget]}>
      <Row gap="xs">
        <Icon name={ICONS[card.kind]} size={16} color="accent" />
        <Text variant="captionStrong" color="textSecondary">
          {card.title}
        </Text>
      </Row>
      <Column>
        {card.value !== undefined && <Text variant={isNarrow ? 'heading' : 'title'}>{card.value}</Text>}
        <Text variant="caption" color={card.value === undefined ? 'text' : 'textSecondary'}>
          {card.caption}
        </Text>
      </Column>
      {bars}
    </Card>
  );
}

function Bar({ bar }: { bar: WidgetBar }): ReactNode {
  return (
    <Column gap="xs">
      <Row justify="space-between" wrap>
        <Text variant="micro" color="textSecondary">
          {bar.label}
        </Text>
        <Text variant="micro">{bar.value}</Text>
      </Row>
      <ProgressBar progress={bar.progress} label={bar.label} color={bar.colorName} />
    </Column>
  );
}

const styles = StyleSheet.create({
  ringCaption: { maxWidth: '60%' },
  smallWidget: { flex: 1, minHeight: 156, justifyContent: 'space-between' },
  narrowWidget: { padding: spacing.md },
});
