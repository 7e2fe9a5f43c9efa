import { type DayBlock, isBlockDone } from '@dayring/core/blocks/dayBlock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../ui/Card';
import { Confetti } from '../ui/Confetti';
import { Icon } from '../ui/Icon';
import { Ring } from '../ui/Ring';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

export function BlockProgressCard({ plannedBlocks }: { plannedBlocks: DayBlock[] }): ReactNode {
  const { t } = useTranslation('blocks');
  const totalCount = plannedBlocks.length;
  const doneCount = plannedBlocks.filter(isBlockDone).length;
  const isCompleted = doneCount === totalCount;
  if (totalCount === 0) return null;

  return (
    <Card gap="lg" style={styles.card}>
      <Ring size={56} thickness={6} color="success" progress={doneCount / totalCount}>
        <Icon name="checkmark" size={24} color={isCompleted ? 'success' : 'text'} />
      </Ring>
      <Column grow gap="xxs">
        <Text variant="cardTitle">
          {isCompleted ? t('allDone') : t('progress', { done: doneCount, total: totalCount })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('editTip')}
        </Text>
      </Column>
      {isCompleted && <Confetti />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', overflow: 'hidden' },
});
