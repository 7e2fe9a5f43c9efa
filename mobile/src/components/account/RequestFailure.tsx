import { hasErrorCode } from '@dayring/core/api/apiError';
import antennaArt from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountAction } from '../../hooks/account/useAccountAction';
import { useFailureMessage } from '../../hooks/account/useAccountMessages';
import { FieldError } from '../ui/FieldError';
import { Notice } from '../ui/Notice';

interface RequestFailureProps {
  request: Pick<AccountAction, 'error' | 'retry'>;
  align?: 'center';
}

/** "Needs connection" with a retry, an inline message for a refusal, or nothing. */
export function RequestFailure({ request: { error, retry }, align }: RequestFailureProps): ReactNode {
  const { t } = useTranslation();
  const message = useFailureMessage(error);
  if (!hasErrorCode(error, 'needsConnection')) return <FieldError message={message} align={align} />;

  return (
    <Notice
      art={antennaArt}
      title={t('needsConnection.title')}
      message={t('needsConnection.message')}
      secondaryAction={{ label: t('retry'), onPress: retry }}
    />
  );
}
