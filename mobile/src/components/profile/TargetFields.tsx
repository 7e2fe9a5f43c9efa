import { MACRO_NAMES } from '@dayring/core/food/nutrients';
import type { Targets } from '@dayring/core/profile/targets';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MACRO_APPEARANCE } from '../../constants/macros';
import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import type { TargetsForm } from '../../hooks/profile/useTargetsForm';
import { Art } from '../ui/Art';
import { BareInput } from '../ui/BareInput';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { Ring } from '../ui/Ring';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The calorie and macro targets, each editable in its card. */
export function TargetFields({ targetsForm }: { targetsForm: TargetsForm }): ReactNode {
  const { t } = useTranslation(['common', 'onboarding']);
  const { errors } = useFormState({ control: targetsForm.form.control });

  return (
    <Column gap="sm">
      <Card gap="sm">
        <Row gap="lg">
          <Column grow gap="xs">
            <TargetInput name="kcal" targetsForm={targetsForm} />
            <Text variant="bodyStrong" align="center">
              {t('onboarding:plan.kcalPerDay')}
            </Text>
          </Column>
          <Ring size={92} thickness={10} progress={1}>
            <Icon name="flame" size={28} />
          </Ring>
        </Row>
        <FieldError message={errors.kcal?.message} />
      </Card>
      <Row gap="sm" align="stretch">
        {MACRO_NAMES.map((name) => (
          <Card key={name} gap="sm" style={styles.macroCard}>
            <Ring size={48} thickness={4} progress={1} color={MACRO_APPEARANCE[name].color}>
              <Art source={MACRO_APPEARANCE[name].art} size={23} />
            </Ring>
            <TargetInput name={name} targetsForm={targetsForm} />
            <Text variant="micro" color="textSecondary" align="center">
              {`${t(`nutrients.${name}`)}, ${t('units.g')}`}
            </Text>
          </Card>
        ))}
      </Row>
      {MACRO_NAMES.map((name) => (
        <FieldError
          key={name}
          message={errors[name] && `${t(`nutrients.${name}`)}: ${errors[name].message}`}
        />
      ))}
    </Column>
  );
}

function TargetInput({ name, targetsForm }: { name: keyof Targets; targetsForm: TargetsForm }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const text = useWatch({ control: targetsForm.form.control, name });
  return (
    <BareInput
      label={t(`nutrients.${name}`)}
      variant={name === 'kcal' ? 'hero' : 'heading'}
      value={text}
      onChangeText={(newText) => targetsForm.changeTarget(name, newText)}
      inputMode="numeric"
      selectTextOnFocus
      maxLength={6}
      maxFontSizeMultiplier={1}
      style={[styles.input, { backgroundColor: colors.fill }]}
    />
  );
}

const styles = StyleSheet.create({
  macroCard: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  input: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radius.field,
    textAlign: 'center',
  },
});
