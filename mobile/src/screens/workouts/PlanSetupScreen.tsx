import { listExercises } from '@dayring/catalog/exercises/exerciseLibrary';
import { putSetting } from '@dayring/core/settings/setting';
import { isInRange } from '@dayring/core/units/numberRange';
import { generatePlan } from '@dayring/core/workouts/plan/generatePlan';
import {
  createDefaultPlanOptions,
  planOptionsSetting,
  TRAINING_DAY_COUNT_RANGE,
} from '@dayring/core/workouts/plan/planOptions';
import { putWeekPlan } from '@dayring/core/workouts/planDay';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { PageTitle } from '../../components/ui/PageTitle';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Screen } from '../../components/ui/Screen';
import { HeaderBar } from '../../components/ui/ScreenHeader';
import { Column } from '../../components/ui/Stack';
import { PlanPreview } from '../../components/workouts/plan/PlanPreview';
import {
  EquipmentStep,
  ExperienceStep,
  GoalStep,
  LocationStep,
  WeekdaysStep,
} from '../../components/workouts/plan/SetupQuestions';
import { useHardwareBack } from '../../hooks/app/useHardwareBack';
import { useSave } from '../../hooks/diary/useSave';
import { useProfile } from '../../hooks/profile/useProfile';
import { useSettingValue } from '../../hooks/settings/useSetting';

const STEPS = [
  { name: 'location', Content: LocationStep },
  { name: 'equipment', Content: EquipmentStep },
  { name: 'goal', Content: GoalStep },
  { name: 'experience', Content: ExperienceStep },
  { name: 'weekdays', Content: WeekdaysStep },
  { name: 'preview', Content: PlanPreview },
] as const;

export function PlanSetupScreen(): ReactNode {
  const { t } = useTranslation(['workouts', 'common']);
  const navigation = useNavigation();
  const save = useSave();
  const { trainingLocation } = useProfile();
  const storedOptions = useSettingValue(planOptionsSetting);
  const [options, setOptions] = useState(storedOptions ?? createDefaultPlanOptions(trainingLocation));
  const [stepIndex, setStepIndex] = useState(0);
  const { name, Content } = STEPS[stepIndex] ?? STEPS[0];
  const hasWeekdayError =
    name === 'weekdays' && !isInRange(options.weekdays.length, TRAINING_DAY_COUNT_RANGE);

  const goBack = (): void => (stepIndex === 0 ? navigation.goBack() : setStepIndex(stepIndex - 1));
  useHardwareBack(goBack);

  async function savePlan(): Promise<void> {
    const changes = [
      ...putWeekPlan(generatePlan(options, listExercises())),
      putSetting(planOptionsSetting, options),
    ];
    if (await save(changes, { undoMessage: t('setup.saved') })) navigation.goBack();
  }

  const header = (
    <HeaderBar onBack={goBack}>
      <Column grow>
        <ProgressBar
          progress={(stepIndex + 1) / STEPS.length}
          label={t('setup.progress', { step: stepIndex + 1, total: STEPS.length })}
        />
      </Column>
    </HeaderBar>
  );
  const footer =
    name === 'preview' ? (
      <Button label={t('setup.save')} onPress={savePlan} />
    ) : (
      <>
        {hasWeekdayError && <FieldError message={t('setup.weekdaysError')} align="center" />}
        <Button
          label={t('common:continue')}
          disabled={hasWeekdayError}
          onPress={() => setStepIndex(stepIndex + 1)}
        />
      </>
    );

  return (
    <Screen key={name} header={header} footer={footer}>
      <PageTitle title={t(`setup.${name}.title`)} subtitle={t(`setup.${name}.subtitle`)} />
      <Content options={options} onChange={(change) => setOptions({ ...options, ...change })} />
    </Screen>
  );
}
