import { type Diet, DIETS } from '@dayring/core/food/diet';
import { findWeightLossRestriction } from '@dayring/core/onboarding/answers';
import {
  ACTIVITY_LEVELS,
  type ActivityLevel,
  type Goal,
  GOALS,
  type Sex,
  SEXES,
  TRAINING_LOCATIONS,
  type TrainingLocation,
} from '@dayring/core/profile/profile';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionProps } from './questionProps';
import { FOOD_ART } from '../../constants/foodArt';
import { useToday } from '../../hooks/app/useClock';
import { useAnswerErrorMessage } from '../../hooks/onboarding/useAnswerErrorMessage';
import { OptionCard } from '../ui/OptionCard';
import { Text } from '../ui/Text';

const OPTION_ART: Record<Sex | Goal | Diet | ActivityLevel | TrainingLocation, number> = {
  female: require('@lobehub/fluent-emoji-3d/assets/1f469.webp'),
  male: require('@lobehub/fluent-emoji-3d/assets/1f468.webp'),
  lose: require('@lobehub/fluent-emoji-3d/assets/1fab6.webp'),
  keep: require('@lobehub/fluent-emoji-3d/assets/2696-fe0f.webp'),
  gain: require('@lobehub/fluent-emoji-3d/assets/1f4aa.webp'),
  omni: FOOD_ART.poultry,
  vegetarian: FOOD_ART.cheese,
  vegan: FOOD_ART.broccoli,
  sedentary: require('@lobehub/fluent-emoji-3d/assets/1f6cb-fe0f.webp'),
  light: require('@lobehub/fluent-emoji-3d/assets/1f6b6.webp'),
  moderate: require('@lobehub/fluent-emoji-3d/assets/1f3c3.webp'),
  high: require('@lobehub/fluent-emoji-3d/assets/1f6b4.webp'),
  extreme: require('@lobehub/fluent-emoji-3d/assets/1f525.webp'),
  home: require('@lobehub/fluent-emoji-3d/assets/1f3e0.webp'),
  gym: require('@lobehub/fluent-emoji-3d/assets/1f3cb-fe0f.webp'),
};

export function SexQuestion({ answers, onChange }: QuestionProps): ReactNode {
  const { t } = useTranslation('onboarding');
  return SEXES.map((sex) => (
    <OptionCard
      key={sex}
      art={OPTION_ART[sex]}
      title={t(`sex.${sex}`)}
      isSelected={answers.sex === sex}
      onPress={() => onChange({ sex })}
    />
  ));
}

export function GoalQuestion({ answers, onChange }: QuestionProps): ReactNode {
  const restriction = findWeightLossRestriction(answers, useToday());
  const restrictionMessage = useAnswerErrorMessage(restriction, answers);
  const goals = GOALS.filter((goal) => goal !== 'lose' || restriction === null);
  return (
    <>
      <DescribedOptions options={goals} value={answers.goal} onSelect={(goal) => onChange({ goal })} />
      {restrictionMessage !== null && (
        <Text variant="caption" color="textSecondary">
          {restrictionMessage}
        </Text>
      )}
    </>
  );
}

export function DietQuestion({ answers, onChange }: QuestionProps): ReactNode {
  return <DescribedOptions options={DIETS} value={answers.diet} onSelect={(diet) => onChange({ diet })} />;
}

export function ActivityQuestion({ answers, onChange }: QuestionProps): ReactNode {
  return (
    <DescribedOptions
      options={ACTIVITY_LEVELS}
      value={answers.activityLevel}
      onSelect={(activityLevel) => onChange({ activityLevel })}
    />
  );
}

export function TrainingLocationQuestion({ answers, onChange }: QuestionProps): ReactNode {
  return (
    <DescribedOptions
      options={TRAINING_LOCATIONS}
      value={answers.trainingLocation}
      onSelect={(trainingLocation) => onChange({ trainingLocation })}
    />
  );
}

interface DescribedOptionsProps<Option> {
  options: readonly Option[];
  value: Option | undefined;
  onSelect: (option: Option) => void;
}

function DescribedOptions<Option extends Exclude<keyof typeof OPTION_ART, Sex>>(
  props: DescribedOptionsProps<Option>,
): ReactNode {
  const { t } = useTranslation('onboarding');
  const descriptions = t('options', { returnObjects: true });
  return props.options.map((option) => (
    <OptionCard
      key={option}
      art={OPTION_ART[option]}
      title={descriptions[option].title}
      subtitle={descriptions[option].subtitle}
      isSelected={option === props.value}
      onPress={() => props.onSelect(option)}
    />
  ));
}
