import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { sizes, spacing } from '../../constants/tokens';

interface HeaderBarProps {
  /** Replaces going back in the stack. */
  onBack?: () => void;
  children?: ReactNode;
}

/** The back button, followed by any content. */
export function HeaderBar({ onBack, children }: HeaderBarProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.bar}>
      <IconButton icon="chevron-back" label={t('back')} onPress={onBack ?? (() => navigation.goBack())} />
      {children}
    </Row>
  );
}

interface ScreenHeaderProps extends Pick<HeaderBarProps, 'onBack'> {
  title: string;
  subtitle?: string;
  /** Icon buttons on the right. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions, onBack }: ScreenHeaderProps): ReactNode {
  return (
    <HeaderBar onBack={onBack}>
      <Column grow>
        <Text role="heading" variant="cardTitle" align="center" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary" align="center" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      <Row gap="sm" justify="flex-end" style={styles.actions}>
        {actions}
      </Row>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
});
