import { createInviteLink, formatInviteCode, type InviteKind } from '@dayring/core/arena/inviteCode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { showErrorToast } from '../../hooks/app/showToast';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function InviteCard({ kind, code }: { kind: InviteKind; code: string }): ReactNode {
  const { t } = useTranslation('arena');
  const { textSharing } = useServices();
  const formattedCode = formatInviteCode(code);

  function shareInvite(): Promise<void> {
    const message = t(`invite.message.${kind}`, { code: formattedCode, link: createInviteLink(kind, code) });
    return textSharing.shareText(message).catch(() => showErrorToast(t('failures.unknown')));
  }

  return (
    <Card>
      <Row gap="md">
        <Column grow>
          <Text variant="caption" color="textSecondary">
            {t(`invite.title.${kind}`)}
          </Text>
          <Text variant="heading" selectable style={styles.code}>
            {formattedCode}
          </Text>
        </Column>
        <IconButton icon="share-outline" variant="primary" label={t('invite.share')} onPress={shareInvite} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1.5 },
});
