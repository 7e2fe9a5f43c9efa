import antennaArt from '@lobehub/fluent-emoji-3d/assets/1f4e1.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage, type StateMessageProps } from './StateMessage';
import type { PressHandler } from './Touchable';

interface NeedsConnectionProps extends Partial<Pick<StateMessageProps, 'message' | 'secondaryAction'>> {
  onRetry: PressHandler;
}

export function NeedsConnection({ onRetry, message, secondaryAction }: NeedsConnectionProps): ReactNode {
  const { t } = useTranslation();
  return (
    <StateMessage
      art={antennaArt}
      title={t('needsConnection.title')}
      message={message ?? t('needsConnection.message')}
      action={{ label: t('retry'), onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
