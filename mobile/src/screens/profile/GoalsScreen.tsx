import type { Question } from '@dayring/core/onboarding/answers';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NutrientSummary } from '../../components/food/NutrientSummary';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { ListGroup, ListRow } from '../../components/ui/List';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useFormat } from '../../hooks/app/useFormat';
import { useProfile } from '../../hooks/profile/useProfile';

export function GoalsScreen(): ReactNode {
  const { t } = useTranslation(['onboarding', 'profile', 'common']);
  const navigation = useNavigation();
  const { formatDate, formatMeasure } = useFormat();
  const profile = useProfile();

  const editTargets = (): void => navigation.navigate('EditTargets');
  return (
    <Screen header={<ScreenHeader title={t('profile:goals.title')} />}>
      <SectionTitle
        title={t('profile:goals.targets')}
        action={{ label: t('common:edit'), onPress: editTargets }}
      />
      <Card onPress={editTargets}>
        <NutrientSummary nutrients={profile.targets} />
      </Card>
      <SectionTitle title={t('profile:goals.plan')} />
      <ListGroup>
        <AnswerRow question="goal" icon="flag-outline" value={t(`options.${profile.goal}.title`)} />
        {profile.goal !== 'keep' && (
          <AnswerRow
            question="goalWeightKg"
            icon="scale-outline"
            value={formatMeasure('bodyWeight', profile.goalWeightKg)}
          />
        )}
        <AnswerRow
          question="activityLevel"
          icon="walk-outline"
          value={t(`options.${profile.activityLevel}.title`)}
        />
        <AnswerRow question="diet" icon="leaf-outline" value={t(`options.${profile.diet}.title`)} />
        <AnswerRow
          question="trainingLocation"
          icon="barbell-outline"
          value={t(`options.${profile.trainingLocation}.title`)}
        />
      </ListGroup>
      <SectionTitle title={t('profile:goals.body')} />
      <ListGroup>
        <AnswerRow question="sex" icon="person-outline" value={t(`sex.${profile.sex}`)} />
        <AnswerRow
          question="birthDate"
          icon="gift-outline"
          value={formatDate(profile.birthDate, 'dayMonthYear')}
        />
        <AnswerRow
          question="heightCm"
          icon="resize-outline"
          value={formatMeasure('height', profile.heightCm)}
        />
      </ListGroup>
    </Screen>
  );
}

function AnswerRow({
  question,
  icon,
  value,
}: {
  question: Question;
  icon: IconName;
  value: string;
}): ReactNode {
  const { t } = useTranslation('onboarding');
  const navigation = useNavigation();
  return (
    <ListRow
      icon={icon}
      title={t(`fields.${question}`)}
      value={value}
      onPress={() => navigation.navigate('EditAnswer', { question })}
    />
  );
}
