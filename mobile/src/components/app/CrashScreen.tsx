import bandageArt from '@lobehub/fluent-emoji-3d/assets/1fa79.webp';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        art={bandageArt}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.action'), onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
