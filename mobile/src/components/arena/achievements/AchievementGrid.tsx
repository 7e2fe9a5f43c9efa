import type { Achievement } from '@dayring/core/arena/achievements';
import { EARNING_COINS } from '@dayring/core/wallet/earnings';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AchievementBadge } from './AchievementBadge';
import { spacing } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/app/useFormat';
import { ListGroup, ListRow } from '../../ui/List';
import { Sheet, SheetBody } from '../../ui/Sheet';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { CoinAmount } from '../../wallet/CoinAmount';

interface AchievementGridProps {
  title: string;
  achievements: Achievement[];
}

export function AchievementGrid({ title, achievements }: AchievementGridProps): ReactNode {
  const { t } = useTranslation('arena');
  const { formatNumber } = useFormat();
  const [selected, setSelected] = useState<Achievement | null>(null);

  function describeProgress({ status, value, threshold }: Achievement): string {
    return status === 'locked'
      ? `${formatNumber(value)} / ${formatNumber(threshold)}`
      : t('achievements.earned');
  }

  return (
    <ListGroup title={title}>
      <Row wrap align="stretch">
        {achievements.map((achievement) => (
          <Touchable key={achievement.id} onPress={() => setSelected(achievement)} style={styles.cell}>
            <AchievementBadge achievement={achievement} size={68} />
            <Text variant="captionStrong" align="center" style={styles.name}>
              {t(`achievements.names.${achievement.id}`)}
            </Text>
            <Text variant="micro" color={achievement.status === 'locked' ? 'textSecondary' : 'successText'}>
              {describeProgress(achievement)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {selected && (
        <Sheet title={t(`achievements.names.${selected.id}`)} isTitleHidden onClose={() => setSelected(null)}>
          <SheetBody>
            <Column align="center" gap="md" style={styles.details}>
              <AchievementBadge achievement={selected} size={132} />
              <Text role="heading" variant="heading" align="center">
                {t(`achievements.names.${selected.id}`)}
              </Text>
              <Text color="textSecondary" align="center">
                {t(`achievements.requirements.${selected.metric}`, { count: selected.threshold })}
              </Text>
            </Column>
            <ListGroup>
              <ListRow
                title={t('achievements.progress')}
                trailing={<Text variant="bodyStrong">{describeProgress(selected)}</Text>}
              />
              <ListRow
                title={t('achievements.reward')}
                trailing={
                  <CoinAmount coins={EARNING_COINS.achievement} isEarned={selected.status !== 'locked'} />
                }
              />
            </ListGroup>
          </SheetBody>
        </Sheet>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  cell: { width: '33.3%', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  // The name takes the spare height, so that the captions of a row line up.
  name: { flexGrow: 1, paddingHorizontal: spacing.xxs },
  details: { paddingVertical: spacing.sm },
});
