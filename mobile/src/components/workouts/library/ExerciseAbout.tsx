import { getMovement } from '@dayring/catalog/exercises/exerciseLibrary';
import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExerciseIllustration } from './ExerciseIllustration';
import { useLocale } from '../../../hooks/app/useLocale';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListGroup, ListRow } from '../../ui/List';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MusclesCard } from '../MusclesCard';

export function ExerciseAbout({ exercise }: { exercise: LibraryExercise }): ReactNode {
  const { t } = useTranslation('workouts');
  const locale = useLocale();
  const { movementId, equipment } = exercise;
  const equipmentText =
    equipment.map((item) => t(`equipment.${item}`)).join(' · ') || t('equipment.bodyweight');

  return (
    <>
      {movementId !== null && (
        <Card gap="md">
          <ExerciseIllustration exercise={exercise} height={220} />
          <Text role="heading" variant="cardTitle">
            {t('detail.cues')}
          </Text>
          {getMovement(movementId).cues.map((cue) => (
            <Row key={cue.en} gap="sm" align="flex-start">
              <Icon name="checkmark-circle" size={20} color="success" />
              <Column grow>
                <Text>{cue[locale]}</Text>
              </Column>
            </Row>
          ))}
        </Card>
      )}
      <MusclesCard exerciseIds={[exercise.id]} />
      <ListGroup>
        <ListRow icon="barbell-outline" title={t('library.equipment')} subtitle={equipmentText} />
        <ListRow
          icon="pricetag-outline"
          title={t('library.category')}
          subtitle={t(`categories.${exercise.category}`)}
        />
        <ListRow
          icon="location-outline"
          title={t('detail.location')}
          subtitle={t(`locations.${exercise.location}`)}
        />
      </ListGroup>
    </>
  );
}
