import { calculateGoalProgress } from '@dayring/core/profile/goalWeight';
import { readWeightKg } from '@dayring/core/profile/weightLog';
import { addDays, type LocalDate } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WeightSheet } from './WeightSheet';
import { sizes } from '../../constants/tokens';
import { useToday } from '../../hooks/app/useClock';
import { useFormat } from '../../hooks/app/useFormat';
import { useDay } from '../../hooks/diary/useRecords';
import { useLatestWeightKg } from '../../hooks/profile/useLatestWeightKg';
import { useProfile } from '../../hooks/profile/useProfile';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function MorningWeightCard(): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const { formatDay, formatMeasure } = useFormat();
  const profile = useProfile();
  const today = useToday();
  const [dayOffset, setDayOffset] = useState(0);
  const date = addDays(today, dayOffset);
  const goalProgress = calculateGoalProgress(profile, useLatestWeightKg(date));

  return (
    <Card gap="sm">
      <Text variant="caption" color="textSecondary" align="center">
        {`${t('weight.title')} · ${formatDay(date, today)}`}
      </Text>
      <Row gap="sm">
        <IconButton
          icon="chevron-back"
          variant="fill"
          label={t('common:previousDay')}
          onPress={() => setDayOffset(dayOffset - 1)}
        />
        <Column grow align="center" justify="center" style={styles.weight}>
          <WeightButton date={date} />
        </Column>
        <IconButton
          icon="chevron-forward"
          variant="fill"
          label={t('common:nextDay')}
          disabled={dayOffset === 0}
          onPress={() => setDayOffset(dayOffset + 1)}
        />
      </Row>
      <ProgressBar progress={goalProgress} color="success" label={t('weight.progress')} />
      <Row justify="space-between">
        <Text variant="caption" color="textSecondary">
          {t('weight.start', { weight: formatMeasure('bodyWeight', profile.startWeightKg) })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('weight.goal', { weight: formatMeasure('bodyWeight', profile.goalWeightKg) })}
        </Text>
      </Row>
    </Card>
  );
}

function WeightButton({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation('profile');
  const { formatMeasure, formatMeasureValue, formatUnit } = useFormat();
  const weightKg = useDay(date, readWeightKg);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (weightKg === undefined) return null;

  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      {weightKg === null ? (
        <Button isCompact icon="add" label={t('weight.add')} onPress={openSheet} />
      ) : (
        <Touchable
          aria-label={t('weight.edit', { weight: formatMeasure('bodyWeight', weightKg) })}
          onPress={openSheet}
        >
          <Text variant="hero" maxFontSizeMultiplier={1} align="center">
            {formatMeasureValue('bodyWeight', weightKg)}
            <Text color="textSecondary" style={styles.unit}>{` ${formatUnit('bodyWeight')}`}</Text>
          </Text>
        </Touchable>
      )}
      {isSheetOpen && <WeightSheet date={date} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  weight: { minHeight: sizes.control },
  unit: { letterSpacing: 0 },
});
