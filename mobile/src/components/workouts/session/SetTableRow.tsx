import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import type { SetRow } from '@dayring/core/workouts/setRows';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../../constants/tokens';
import { useTheme } from '../../../context/ThemeContext';
import { useIsNarrowScreen } from '../../../hooks/app/useIsNarrowScreen';
import type { SetActions } from '../../../hooks/workouts/useExerciseLog';
import { SET_FIELDS } from '../../../hooks/workouts/useSetFields';
import { useSetRowForm } from '../../../hooks/workouts/useSetRowForm';
import { useWorkoutFormat } from '../../../hooks/workouts/useWorkoutFormat';
import { BareInput } from '../../ui/BareInput';
import { FieldError } from '../../ui/FieldError';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { MenuSheet } from '../MenuSheet';
import { setColumns } from './setColumns';

const CHECK_SIZE = 38;
const MAX_FIELD_LENGTH = 7;
/** Text longer than this is set smaller, so that it fits its field. */
const FULL_SIZE_TEXT_LENGTH = 4;

interface SetTableRowProps {
  row: SetRow;
  exercise: LibraryExercise;
  actions: SetActions;
  /** Whether this is the first row that is still open. */
  isNext: boolean;
  onRemove: () => unknown;
}

export function SetTableRow({ row, exercise, actions, isNext, onRemove }: SetTableRowProps): ReactNode {
  const { t } = useTranslation('workouts');
  const { colors, isDark } = useTheme();
  const { formatSet } = useWorkoutFormat();
  const isNarrow = useIsNarrowScreen();
  const form = useSetRowForm(row, exercise, actions);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { position, previousValues, isLogged } = row;
  const name = t(`sets.name.${position.kind}`, { number: position.setIndex + 1 });
  const previousText = previousValues && formatSet(previousValues);
  // The tick is dark on green in every theme.
  const tickColor = isLogged && isDark ? 'background' : 'text';

  return (
    <Column gap="xs" style={styles.row}>
      <Row gap="sm">
        <Touchable
          aria-label={previousText ? `${name}, ${t('sets.lastTime')} ${previousText}` : name}
          onPress={() => setIsMenuOpen(true)}
          style={[setColumns.label, styles.touchTarget]}
        >
          <Text
            variant="bodyStrong"
            color={position.kind === 'warmUp' ? 'textSecondary' : 'text'}
            style={setColumns.number}
          >
            {position.kind === 'warmUp' ? t('sets.warmUpMark') : position.setIndex + 1}
          </Text>
          <Text variant={isNarrow ? 'caption' : 'body'} color="textSecondary" style={setColumns.previous}>
            {previousText ?? '—'}
          </Text>
        </Touchable>
        {SET_FIELDS[exercise.measure].map((field) => (
          <SetInput
            key={field}
            label={t(`sets.field.${field}`, { name })}
            text={form.texts[field]}
            isMuted={!isLogged && !isNext && !form.hasTypedText}
            hasError={form.error?.field === field}
            onChangeText={(text) => form.changeText(field, text)}
            onEndEditing={form.endEditing}
          />
        ))}
        <Touchable
          role="checkbox"
          aria-checked={isLogged}
          aria-label={t('sets.done', { name })}
          onPress={form.toggleLogged}
          style={[setColumns.check, styles.touchTarget, styles.centered]}
        >
          <View
            style={[
              styles.check,
              styles.centered,
              { backgroundColor: isLogged ? colors.success : colors.fill },
            ]}
          >
            <Icon name="checkmark" size={20} color={tickColor} />
          </View>
        </Touchable>
      </Row>
      <FieldError message={form.error?.message} align="right" />
      {isMenuOpen && (
        <MenuSheet
          title={name}
          items={[
            {
              icon: 'trash-outline',
              title: t('sets.remove'),
              isDestructive: true,
              onPress: onRemove,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Column>
  );
}

interface SetInputProps {
  label: string;
  text: string;
  isMuted: boolean;
  hasError: boolean;
  onChangeText: (text: string) => void;
  onEndEditing: () => void;
}

function SetInput({ label, text, isMuted, hasError, onChangeText, onEndEditing }: SetInputProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fullSizeVariant = useIsNarrowScreen() ? 'bodyStrong' : 'cardTitle';
  const outlineColor = isFocused ? colors.primary : colors.fill;
  const stateStyle = {
    backgroundColor: colors.fill,
    borderColor: hasError ? colors.dangerText : outlineColor,
    color: isMuted && !isFocused ? colors.textSecondary : colors.text,
  };

  return (
    <BareInput
      label={label}
      value={text}
      variant={text.length > FULL_SIZE_TEXT_LENGTH ? 'captionStrong' : fullSizeVariant}
      placeholder="–"
      inputMode="decimal"
      selectTextOnFocus
      maxLength={MAX_FIELD_LENGTH}
      maxFontSizeMultiplier={1.15}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => {
        setIsFocused(false);
        onEndEditing();
      }}
      style={[setColumns.field, styles.touchTarget, styles.input, stateStyle]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xxs },
  touchTarget: { minHeight: sizes.touchTarget },
  centered: { alignItems: 'center', justifyContent: 'center' },
  check: { width: CHECK_SIZE, height: CHECK_SIZE, borderRadius: radius.round },
  input: { borderWidth: 2, borderRadius: radius.field, textAlign: 'center' },
});
