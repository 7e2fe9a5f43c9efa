import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/tokens';
import { ArtTile } from '../ui/Art';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { type PressHandler, Touchable } from '../ui/Touchable';

interface FoodRowProps {
  art: number;
  title: string;
  subtitle?: string;
  /** A figure at the end of the row. */
  value?: string;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  /** A control beside the row. */
  action?: ReactNode;
  onPress: PressHandler;
}

export function FoodRow({
  art,
  title,
  subtitle,
  value,
  hasChevron,
  action,
  onPress,
}: FoodRowProps): ReactNode {
  return (
    <Row gap="sm">
      <Touchable onPress={onPress} style={styles.row}>
        <ArtTile source={art} />
        <Column grow>
          <Text variant="bodyStrong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </Column>
        {value !== undefined && (
          <Text variant="bodyStrong" isTabular>
            {value}
          </Text>
        )}
        {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </Touchable>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 6 },
});
