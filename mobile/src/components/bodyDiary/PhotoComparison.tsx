import { countDaysBetween } from '@dayring/core/time/localDate';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BodyPhotoImage } from './BodyPhotoImage';
import { useFormat } from '../../hooks/app/useFormat';
import { useHardwareBack } from '../../hooks/app/useHardwareBack';
import { usePhotoWeightKg } from '../../hooks/bodyDiary/useBodyPhotos';
import type { BodyPhoto } from '../../hooks/bodyDiary/useBodyPhotos';
import { useWeightFormat } from '../../hooks/progress/useWeightFormat';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { Column, Row } from '../ui/Stack';
import { Statistic } from '../ui/Statistic';
import { Text } from '../ui/Text';

interface PhotoComparisonProps {
  /** Latest first. */
  photos: readonly BodyPhoto[];
  initialBefore: BodyPhoto;
  initialAfter: BodyPhoto;
  onClose: () => void;
}

export function PhotoComparison({
  photos,
  initialBefore,
  initialAfter,
  onClose,
}: PhotoComparisonProps): ReactNode {
  const { t } = useTranslation(['bodyDiary', 'common']);
  const { formatWeightChange } = useWeightFormat();
  const [before, setBefore] = useState(initialBefore);
  const [after, setAfter] = useState(initialAfter);
  const beforeKg = usePhotoWeightKg(before);
  const afterKg = usePhotoWeightKg(after);
  useHardwareBack(onClose);

  return (
    <Screen header={<ScreenHeader title={t('comparison.title')} onBack={onClose} />}>
      <Row gap="sm" align="flex-start">
        <ComparisonSide
          label={t('comparison.before')}
          photo={before}
          choices={photos.slice(photos.indexOf(after) + 1)}
          onChange={setBefore}
        />
        <ComparisonSide
          label={t('comparison.after')}
          photo={after}
          choices={photos.slice(0, photos.indexOf(before))}
          onChange={setAfter}
        />
      </Row>
      <Card>
        <Row gap="md" align="flex-start">
          <Statistic
            label={t('comparison.interval')}
            value={t('common:dayCount', { count: countDaysBetween(before.date, after.date) })}
          />
          {beforeKg !== undefined && afterKg !== undefined && (
            <Statistic label={t('comparison.weightChange')} value={formatWeightChange(afterKg - beforeKg)} />
          )}
        </Row>
      </Card>
    </Screen>
  );
}

interface ComparisonSideProps {
  label: string;
  photo: BodyPhoto;
  choices: readonly BodyPhoto[];
  onChange: (photo: BodyPhoto) => void;
}

function ComparisonSide({ label, photo, choices, onChange }: ComparisonSideProps): ReactNode {
  const { t } = useTranslation('bodyDiary');
  const { formatDate, formatMeasure } = useFormat();
  const weightKg = usePhotoWeightKg(photo);
  const earlierPhoto = choices[choices.indexOf(photo) + 1];
  const laterPhoto = choices[choices.indexOf(photo) - 1];

  return (
    <Column grow gap="sm">
      <BodyPhotoImage
        photo={photo}
        accessible
        role="img"
        aria-label={`${label}: ${formatDate(photo.date, 'full')}`}
        style={styles.image}
      />
      <Column align="center">
        <Text variant="bodyStrong">{formatDate(photo.date, 'dayMonthYear')}</Text>
        <Text variant="caption" color="textSecondary">
          {weightKg === undefined ? label : `${label} · ${formatMeasure('bodyWeight', weightKg)}`}
        </Text>
      </Column>
      <Row gap="sm" justify="center">
        <IconButton
          icon="chevron-back"
          label={t('comparison.earlier', { side: label })}
          disabled={!earlierPhoto}
          onPress={() => earlierPhoto && onChange(earlierPhoto)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('comparison.later', { side: label })}
          disabled={!laterPhoto}
          onPress={() => laterPhoto && onChange(laterPhoto)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1 / 2 },
});
