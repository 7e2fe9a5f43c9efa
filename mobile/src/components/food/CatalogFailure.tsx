import warningArt from '@lobehub/fluent-emoji-3d/assets/26a0-fe0f.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../ui/StateMessage';
import type { PressHandler } from '../ui/Touchable';

export function CatalogFailure({ onRetry }: { onRetry: PressHandler }): ReactNode {
  const { t } = useTranslation(['food', 'common']);
  return (
    <StateMessage
      art={warningArt}
      title={t('search.failed.title')}
      message={t('search.failed.message')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
