import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Art } from './Art';
import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';
import type { PressHandler } from './Touchable';
import { useIsNarrowScreen } from '../../hooks/app/useIsNarrowScreen';

interface TileProps {
  art: number;
  title: string;
  caption: string;
  onPress: PressHandler;
  /** Puts the art above the text. A narrow screen always does. */
  isStacked?: boolean;
  /** Read by screen readers in place of the text. */
  label?: string;
}

/** A half-width card that opens a screen. Put two in a `Row`. */
export function Tile({ art, title, caption, onPress, isStacked, label }: TileProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <Column grow>
      <Card
        onPress={onPress}
        label={label}
        gap="sm"
        style={[styles.tile, !isStacked && !isNarrow && styles.inline]}
      >
        <Art source={art} />
        <Column style={styles.text}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </Column>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 14 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
});
