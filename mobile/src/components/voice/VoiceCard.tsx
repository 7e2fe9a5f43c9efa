import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { type Action, Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

interface VoiceCardProps {
  leading: ReactNode;
  isListening?: boolean;
  action?: Action;
  onClose: () => void;
  /** The card's lines of text. */
  children: ReactNode;
}

export function VoiceCard({ leading, isListening, action, onClose, children }: VoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const surface = {
    backgroundColor: colors.card,
    borderColor: isListening ? colors.accent : colors.border,
    boxShadow: `0 -6px 28px -6px ${colors.scrim}`,
  };

  return (
    <Column gap="md" style={[styles.card, surface]}>
      <Row align="flex-start">
        {leading}
        <Column grow gap="xxs" justify="center" style={styles.text}>
          {children}
        </Column>
        <IconButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
      </Row>
      {action && <Button isCompact variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.card,
  },
  text: { minHeight: sizes.touchTarget, paddingLeft: spacing.md },
});
