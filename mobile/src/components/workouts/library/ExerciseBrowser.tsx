import { EQUIPMENT, EXERCISE_CATEGORIES, MUSCLES } from '@dayring/core/exercises/exercise';
import type { LibraryExercise } from '@dayring/core/workouts/ownExercise';
import { PLAN_EQUIPMENT } from '@dayring/core/workouts/plan/planOptions';
import { type ExerciseFilters, searchExercises } from '@dayring/core/workouts/searchExercises';
import searchArt from '@lobehub/fluent-emoji-3d/assets/1f50d.webp';
import { useNavigation } from '@react-navigation/native';
import { uniq } from 'es-toolkit';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ExerciseRow } from './ExerciseRow';
import { FilterChip } from './FilterChip';
import { spacing } from '../../../constants/tokens';
import { useLocale } from '../../../hooks/app/useLocale';
import { useExerciseKeywords } from '../../../hooks/workouts/useExerciseKeywords';
import { CardList } from '../../ui/CardList';
import { Chip, ChipScroller } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { ListScreen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SearchField } from '../../ui/SearchField';
import { Column, Row } from '../../ui/Stack';
import { StateMessage } from '../../ui/StateMessage';

const EQUIPMENT_OPTIONS = uniq(['bodyweight' as const, ...PLAN_EQUIPMENT.gym, ...EQUIPMENT]);

interface ExerciseBrowserProps {
  title: string;
  exercises: readonly LibraryExercise[];
  initialFilters?: ExerciseFilters;
  /** Makes the rows checkboxes. */
  selectedIds?: readonly string[];
  onPress: (exercise: LibraryExercise) => unknown;
  footer?: ReactNode;
}

/** A whole screen that searches and filters `exercises`. */
export function ExerciseBrowser({
  title,
  exercises,
  initialFilters = {},
  selectedIds,
  onPress,
  footer,
}: ExerciseBrowserProps): ReactNode {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  const locale = useLocale();
  const getKeywords = useExerciseKeywords();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(initialFilters);
  const query = useDeferredValue(text);
  const results = searchExercises(exercises, { ...filters, query, locale, getKeywords });

  const openNewExercise = (): void =>
    navigation.navigate('OwnExercise', { name: text, muscle: filters.muscle });
  const addButton = <IconButton icon="add" label={t('own.create')} onPress={openNewExercise} />;

  return (
    <ListScreen
      header={
        <ScreenHeader
          title={title}
          subtitle={t('exerciseCount', { count: results.length })}
          actions={addButton}
        />
      }
      footer={footer}
    >
      <Column gap="xs" style={styles.gutter}>
        <Row>
          <SearchField label={t('library.search')} value={text} onChangeText={setText} />
        </Row>
        <ChipScroller>
          <FilterChip
            title={t('library.muscle')}
            options={MUSCLES}
            value={filters.muscle}
            getLabel={(muscle) => t(`muscles.${muscle}`)}
            onChange={(muscle) => setFilters({ ...filters, muscle })}
          />
          <FilterChip
            title={t('library.equipment')}
            options={EQUIPMENT_OPTIONS}
            value={filters.equipment}
            getLabel={(equipment) => t(`equipment.${equipment}`)}
            onChange={(equipment) => setFilters({ ...filters, equipment })}
          />
          <FilterChip
            title={t('library.category')}
            options={EXERCISE_CATEGORIES}
            value={filters.category}
            getLabel={(category) => t(`categories.${category}`)}
            onChange={(category) => setFilters({ ...filters, category })}
          />
          <Chip
            isMultiple
            variant="card"
            label={t('locations.home')}
            isSelected={filters.location === 'home'}
            onPress={() =>
              setFilters({ ...filters, location: filters.location === 'home' ? undefined : 'home' })
            }
          />
        </ChipScroller>
      </Column>
      <CardList
        // A new search starts from the top of the list.
        key={JSON.stringify([query, filters])}
        items={results}

        keyExtractor={({ id }) => id}
        renderRow={(item) => (
          <ExerciseRow
            exercise={item}
            isSelected={selectedIds?.includes(item.id)}
            onPress={() => onPress(item)}
          />
        )}
        ListEmptyComponent={
          <StateMessage
            art={searchArt}
            title={t('library.emptyTitle')}
            message={t('library.emptyMessage')}
            action={{ label: t('own.create'), onPress: openNewExercise }}
          />
        }

        keyboardDismissMode="on-drag"
      />
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
});
