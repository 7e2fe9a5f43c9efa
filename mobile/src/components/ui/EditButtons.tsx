import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Stack';
import type { PressHandler } from './Touchable';

interface EditButtonsProps {
  /** Null while there is nothing valid to save. */
  onSave: PressHandler | null;
  onDelete: PressHandler;
}

/** Delete and Save, as the footer of a sheet that edits a record. */
export function EditButtons({ onSave, onDelete }: EditButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm" wrap>
      <Button variant="danger" icon="trash-outline" label={t('delete')} onPress={onDelete} />
      <Button
        label={t('save')}
        disabled={onSave === null}
        onPress={() => onSave?.()}
        style={styles.saveButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  saveButton: { flexGrow: 1 },
});
