import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Stack';
import { Text } from './Text';
import type { PressHandler } from './Touchable';
import { spacing } from '../../constants/tokens';
import { hideToast } from '../../hooks/app/showToast';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: PressHandler;
  onCancel: () => void;
  /** Shown above the buttons, such as a `FieldError`. */
  children?: ReactNode;
}

/** Asks before something that cannot be undone. It is open for as long as it is rendered. */
export function ConfirmDialog(props: ConfirmDialogProps): ReactNode {
  const { title, message, confirmLabel, cancelLabel, isDestructive, isLoading, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  useEffect(hideToast, []);
  // The keyboard of the form underneath would cover the buttons.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onCancel}
        overlayAccessibilityLabel={t('close')}
        contentContainerStyle={styles.container}
      >
        <Card style={styles.card}>
          <Column role="alertdialog" aria-label={title} gap="lg">
            <Column gap="sm">
              <Text role="heading" variant="heading" align="center">
                {title}
              </Text>
              <Text color="textSecondary" align="center">
                {message}
              </Text>
              {props.children}
            </Column>
            <Column gap="xs">
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'danger' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
              <Button label={cancelLabel ?? t('cancel')} variant="plain" onPress={onCancel} />
            </Column>
          </Column>
        </Card>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: spacing.xl, shadowOpacity: 0 },
  card: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
