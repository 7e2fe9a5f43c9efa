import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import { SET_COUNT_RANGE } from '@dayring/core/workouts/routine';
import type { SetRow } from '@dayring/core/workouts/setRows';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { setColumns } from './setColumns';
import { SetTableRow } from './SetTableRow';
import { spacing } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/app/useFormat';
import type { SetActions } from '../../../hooks/workouts/useExerciseLog';
import { SET_FIELDS, type SetField } from '../../../hooks/workouts/useSetFields';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface SetTableProps {
  exercise: LibraryExercise;
  rows: readonly SetRow[];
  actions: SetActions;
}

export function SetTable({ exercise, rows, actions }: SetTableProps): ReactNode {
  const { t } = useTranslation('workouts');
  const { formatUnit } = useFormat();
  // Removing a row shifts the later ones, so every row is remounted to drop text typed for another set.
  const [removalCount, setRemovalCount] = useState(0);
  const nextRow = rows.find(({ isLogged }) => !isLogged);
  const isFull = rows.filter(({ position }) => position.kind === 'working').length >= SET_COUNT_RANGE.max;
  const fieldTitles: Record<SetField, string> = {
    weightKg: (exercise.measure === 'bodyweightReps' ? '+' : '') + formatUnit('bodyWeight'),
    reps: t('sets.reps'),
    minutes: t('sets.minutes'),
    seconds: t('sets.seconds'),
  };

  async function removeRow({ position }: SetRow): Promise<void> {
    if (await actions.removeRow(position)) setRemovalCount(removalCount + 1);
  }

  return (
    <Card gap="xs" style={styles.card}>
      <Row gap="sm" aria-hidden>
        <View style={setColumns.label}>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={setColumns.number}>
            {t('sets.set')}
          </Text>
          <Text variant="caption" color="textSecondary" style={setColumns.previous}>
            {t('sets.lastTime')}
          </Text>
        </View>
        {SET_FIELDS[exercise.measure].map((field) => (
          <Text key={field} variant="caption" color="textSecondary" align="center" style={setColumns.field}>
            {fieldTitles[field]}
          </Text>
        ))}
        <View style={setColumns.check} />
      </Row>
      {rows.map((row) => (
        <SetTableRow
          key={[removalCount, row.position.kind, row.position.setIndex].join()}
          row={row}
          exercise={exercise}
          actions={actions}
          isNext={row === nextRow}
          onRemove={() => removeRow(row)}
        />
      ))}
      <Button
        isCompact
        variant="plain"
        icon="add"
        label={t('sets.add')}
        disabled={isFull}
        onPress={() => actions.addRows('working', 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.md, paddingRight: spacing.md, paddingBottom: spacing.xs },
});
