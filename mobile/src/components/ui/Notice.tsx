import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ArtTile } from './Art';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './Stack';
import type { StateMessageProps } from './StateMessage';
import { Text } from './Text';

/** A card that tells the user something amid other content, with up to two actions. */
export function Notice({ art, title, message, action, secondaryAction }: StateMessageProps): ReactNode {
  return (
    <Card gap="md">
      <Row gap="md" align="flex-start">
        <ArtTile source={art} />
        <Column grow gap="xxs">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {message}
          </Text>
        </Column>
      </Row>
      {(action ?? secondaryAction) && (
        <Row gap="sm" wrap>
          {secondaryAction && (
            <Button isCompact variant="secondary" style={styles.button} {...secondaryAction} />
          )}
          {action && <Button isCompact style={styles.button} {...action} />}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});
