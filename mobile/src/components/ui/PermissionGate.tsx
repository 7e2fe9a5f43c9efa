import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage, type StateMessageProps } from './StateMessage';
import { usePermission } from '../../hooks/app/usePermission';
import type { PermissionName } from '../../services/permissions/permissions';

interface PermissionGateProps extends Omit<StateMessageProps, 'action'> {
  name: Exclude<PermissionName, 'exactAlarms'>;
  children: ReactNode;
}

/** Shows `children` once the permission is granted. Until then `title` and `message` say why it is needed. */
export function PermissionGate({ name, children, ...stateProps }: PermissionGateProps): ReactNode {
  const { t } = useTranslation();
  const { status, requestPermission, openSystemSettings } = usePermission(name);

  switch (status) {
    case undefined:
      return null;
    case 'granted':
      return children;
    case 'undetermined':
      return <StateMessage {...stateProps} action={{ label: t('continue'), onPress: requestPermission }} />;
    case 'denied':
      return (
        <StateMessage
          {...stateProps}
          title={t(`permissionOff.${name}`)}
          action={{ label: t('openSettings'), onPress: openSystemSettings }}
        />
      );
  }
}
