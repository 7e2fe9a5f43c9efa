import { HEIGHT_CM_RANGE } from '@dayring/core/profile/profile';
import { WEIGHT_KG_RANGE } from '@dayring/core/profile/weightLog';
import {
  convertFromMetric,
  convertRangeFromMetric,
  convertToMetric,
  UNIT_SYSTEMS,
  unitSystemSetting,
} from '@dayring/core/units/units';
import { clamp, range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalForecastCard } from './GoalForecastCard';
import type { QuestionProps } from './questionProps';
import { BLOCK_ART } from '../../constants/blockArt';
import { useFormat } from '../../hooks/app/useFormat';
import { useMeasureField } from '../../hooks/app/useMeasureField';
import { useSetting } from '../../hooks/settings/useSetting';
import { Art } from '../ui/Art';
import { Card } from '../ui/Card';
import { NumberStepper } from '../ui/NumberStepper';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Column } from '../ui/Stack';
import { WheelGroup, WheelPicker } from '../ui/WheelPicker';

export function HeightQuestion({ answers, onChange }: QuestionProps): ReactNode {
  const { t } = useTranslation('onboarding');
  const { units, formatMeasure } = useFormat();
  const { min, max } = convertRangeFromMetric(HEIGHT_CM_RANGE, units.height);

  return (
    <>
      <UnitSystemControl />
      <WheelGroup key={units.height.name}>
        <WheelPicker
          label={t('fields.heightCm')}
          values={range(min, max + 1)}
          value={clamp(Math.round(convertFromMetric(answers.heightCm, units.height)), min, max)}
          formatValue={(value) => formatMeasure('height', convertToMetric(value, units.height))}
          onChange={(value) => onChange({ heightCm: convertToMetric(value, units.height) })}
        />
      </WheelGroup>
    </>
  );
}

export function WeightQuestion(props: QuestionProps): ReactNode {
  const { unitSystem } = useFormat();
  return (
    <>
      {/* Another unit restarts the field from the last valid weight. */}
      <UnitSystemControl onChanged={() => props.onChange({ weightKg: props.answers.weightKg })} />
      <WeightCard key={unitSystem} name="weightKg" {...props} />
    </>
  );
}

export function GoalWeightQuestion(props: QuestionProps): ReactNode {
  return (
    <>
      <WeightCard name="goalWeightKg" {...props} />
      <GoalForecastCard answers={props.answers} />
    </>
  );
}

function WeightCard({
  name,
  answers,
  onChange,
  wasSubmitted,
}: QuestionProps & { name: 'weightKg' | 'goalWeightKg' }): ReactNode {
  const { t } = useTranslation('onboarding');
  const { error, stepperProps } = useMeasureField(
    { measure: 'bodyWeight', range: WEIGHT_KG_RANGE, initialValue: answers[name] },
    (weightKg) => onChange(weightKg === null ? null : { [name]: weightKg }),
  );
  return (
    <Card gap="md">
      {name === 'weightKg' && (
        <Column align="center">
          <Art source={BLOCK_ART.weight} size={88} />
        </Column>
      )}
      <NumberStepper {...stepperProps} label={t(`fields.${name}`)} error={wasSubmitted ? error : undefined} />
    </Card>
  );
}

function UnitSystemControl({ onChanged }: { onChanged?: () => void }): ReactNode {
  const { t } = useTranslation('settings');
  const [unitSystem, saveUnitSystem] = useSetting(unitSystemSetting);
  return (
    <SegmentedControl
      label={t('units.title')}
      options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`units.${value}`) }))}
      value={unitSystem}
      onChange={async (value) => {
        if (value !== unitSystem && (await saveUnitSystem(value))) onChanged?.();
      }}
    />
  );
}
