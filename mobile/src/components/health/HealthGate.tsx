import shoeArt from '@lobehub/fluent-emoji-3d/assets/1f45f.webp';
import heartArt from '@lobehub/fluent-emoji-3d/assets/2764-fe0f.webp';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SedentaryOffer } from './SedentaryOffer';
import { useServices } from '../../context/ServicesContext';
import { useHealthStatus } from '../../hooks/health/useActivity';
import {
  useConnectHealth,
  useHasHealthSyncFailed,
  usePlatformName,
  useRequestHealthSync,
} from '../../hooks/health/useHealthSync';
import { Notice } from '../ui/Notice';
import { SkeletonList } from '../ui/Skeleton';
import { StateMessage } from '../ui/StateMessage';

/** Shows `children` once the health platform is connected, and until then how to connect it. */
export function HealthGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation(['health', 'common']);
  const { health } = useServices();
  const status = useHealthStatus();
  const platform = usePlatformName();
  const connectHealth = useConnectHealth();
  const hasSyncFailed = useHasHealthSyncFailed();
  const requestSync = useRequestHealthSync();

  switch (status) {
    case undefined:
      return <SkeletonList />;
    case 'undetermined':
      return (
        <StateMessage
          art={shoeArt}
          title={t('connect.title')}
          message={t('connect.message', { platform })}
          action={{ label: t('connect.action'), onPress: connectHealth }}
        />
      );
    case 'denied':
      return (
        <StateMessage
          art={heartArt}
          title={t('denied.title')}
          message={t('denied.message', { platform })}
          action={{ label: t('common:openSettings'), onPress: health.openSettings }}
          secondaryAction={{ label: t('common:retry'), onPress: connectHealth }}
        />
      );
    case 'unavailable': {
      const installAction = { label: t('unavailable.action'), onPress: health.openSettings };
      return (
        <StateMessage
          art={heartArt}
          title={t('unavailable.title', { platform })}
          message={t(`unavailable.${health.platform}`)}
          action={health.platform === 'healthConnect' ? installAction : undefined}
        />
      );
    }
    case 'granted':
      return (
        <>
          {hasSyncFailed && (
            <Notice
              art={heartArt}
              title={t('failed.title', { platform })}
              message={t('failed.message')}
              secondaryAction={{ label: t('common:retry'), onPress: requestSync }}
            />
          )}
          <SedentaryOffer />
          {children}
        </>
      );
  }
}
