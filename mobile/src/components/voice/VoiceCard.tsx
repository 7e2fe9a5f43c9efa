import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing } from '../../constants/tokens';
import { useTheme } from '../../context/ThemeContext';
import { type Action, Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';

interface VoiceCardProps {
  picture: ReactNode;
  action?: Action;
  onClose: () => void;
  /** The card's lines of text. */
  children: ReactNode;
}

export function VoiceCard({ picture, action, onClose, children }: VoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="md" style={[styles.card, { backgroundColor: colors.card, borderColor: colors.accent }]}>
      <Row align="flex-start">
        {picture}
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
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.18)',
  },
  text: { minHeight: sizes.touchTarget, paddingLeft: spacing.md },
});
