import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BareInput, type BareInputProps } from './BareInput';
import type { Action } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useCardSurface } from './useCardSurface';
import { radius, sizes, spacing } from '../../constants/tokens';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps extends BareInputProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Fills the row that it is in. */
export function SearchField(props: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, useCardSurface()]}>
      <Icon name="search" size={19} />
      <BareInput
        role="searchbox"
        placeholder={props.label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="close" variant="plain" label={t('clear')} onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

/** Looks like a `SearchField`, and opens a search screen. */
export function SearchButton({ label, onPress }: Action): ReactNode {
  return (
    <Touchable onPress={onPress} aria-label={label} style={[styles.field, useCardSurface()]}>
      <Icon name="search" size={19} color="textSecondary" />
      <Text color="textSecondary" numberOfLines={1} style={styles.buttonLabel}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.round,
  },
  input: { flex: 1, alignSelf: 'stretch' },
  buttonLabel: { flex: 1, paddingRight: spacing.sm },
});
