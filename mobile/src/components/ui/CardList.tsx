import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBottomPadding } from './Screen';
import { radius, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';

interface CardListProps<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem'> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
}

/** A long list that looks like one card. It belongs in a `ListScreen`. */
export function CardList<Item>({ items, renderRow, ...listProps }: CardListProps<Item>): ReactNode {
  const { colors } = useTheme();
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      data={items}
      extraData={items.length}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom }}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            { backgroundColor: colors.card },
            index === 0 && styles.firstRow,
            index === items.length - 1 && styles.lastRow,
          ]}
        >
          {renderRow(item)}
        </View>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md },
  firstRow: { paddingTop: 6, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { paddingBottom: 6, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
