import { EXERCISE_LEVELS, EXERCISE_LOCATIONS, type ExerciseLocation } from '@dayring/core/exercises/exercise';
import {
  getDefaultEquipment,
  PLAN_EQUIPMENT,
  type PlanOptions,
  TRAINING_GOALS,
} from '@dayring/core/workouts/plan/planOptions';
import { ISO_WEEKDAYS } from '@dayring/core/workouts/planDay';
import seedlingArt from '@lobehub/fluent-emoji-3d/assets/1f331.webp';
import medalArt from '@lobehub/fluent-emoji-3d/assets/1f3c5.webp';
import lifterArt from '@lobehub/fluent-emoji-3d/assets/1f3cb-fe0f.webp';
import houseArt from '@lobehub/fluent-emoji-3d/assets/1f3e0.webp';
import bicepsArt from '@lobehub/fluent-emoji-3d/assets/1f4aa.webp';
import fireArt from '@lobehub/fluent-emoji-3d/assets/1f525.webp';
import heartArt from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useWeekdayName } from '../../../hooks/workouts/useWeekdayName';
import { ChoiceRow, ListGroup } from '../../ui/List';
import { OptionCard } from '../../ui/OptionCard';

export interface SetupStepProps {
  options: PlanOptions;
  onChange: (change: Partial<PlanOptions>) => void;
}

const LOCATION_ART = { home: houseArt, gym: lifterArt };
const GOAL_ART = { muscle: bicepsArt, strength: lifterArt, fitness: heartArt };
const EXPERIENCE_ART = { beginner: seedlingArt, intermediate: fireArt, advanced: medalArt };

export function LocationStep({ options, onChange }: SetupStepProps): ReactNode {
  const { t } = useTranslation('workouts');

  function selectLocation(location: ExerciseLocation): void {
    if (location !== options.location) onChange({ location, equipment: getDefaultEquipment(location) });
  }

  return EXERCISE_LOCATIONS.map((location) => (
    <OptionCard
      key={location}
      art={LOCATION_ART[location]}
      title={t(`locations.${location}`)}
      isSelected={location === options.location}
      onPress={() => selectLocation(location)}
    />
  ));
}

export function EquipmentStep({ options, onChange }: SetupStepProps): ReactNode {
  const { t } = useTranslation('workouts');
  return (
    <ListGroup>
      {PLAN_EQUIPMENT[options.location].map((item) => (
        <ChoiceRow
          key={item}
          isMultiple
          title={t(`equipment.${item}`)}
          isSelected={options.equipment.includes(item)}
          onPress={() => onChange({ equipment: xor(options.equipment, [item]) })}
        />
      ))}
    </ListGroup>
  );
}

export function GoalStep({ options, onChange }: SetupStepProps): ReactNode {
  const { t } = useTranslation('workouts');
  return TRAINING_GOALS.map((goal) => (
    <OptionCard
      key={goal}
      art={GOAL_ART[goal]}
      title={t(`goals.${goal}.title`)}
      subtitle={t(`goals.${goal}.subtitle`)}
      isSelected={goal === options.goal}
      onPress={() => onChange({ goal })}
    />
  ));
}

export function ExperienceStep({ options, onChange }: SetupStepProps): ReactNode {
  const { t } = useTranslation('workouts');
  return EXERCISE_LEVELS.map((experience) => (
    <OptionCard
      key={experience}
      art={EXPERIENCE_ART[experience]}
      title={t(`experience.${experience}.title`)}
      subtitle={t(`experience.${experience}.subtitle`)}
      isSelected={experience === options.experience}
      onPress={() => onChange({ experience })}
    />
  ));
}

export function WeekdaysStep({ options, onChange }: SetupStepProps): ReactNode {
  const getWeekdayName = useWeekdayName();
  return (
    <ListGroup>
      {ISO_WEEKDAYS.map((weekday) => (
        <ChoiceRow
          key={weekday}
          isMultiple
          title={getWeekdayName(weekday)}
          isSelected={options.weekdays.includes(weekday)}
          onPress={() => onChange({ weekdays: xor(options.weekdays, [weekday]) })}
        />
      ))}
    </ListGroup>
  );
}
