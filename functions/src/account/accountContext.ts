import type { Access } from '@dayring/core/api/contract';
import type { Auth } from 'firebase-admin/auth';

import type { AccountConfig } from './accountDependencies';
import type { CallContext } from '../server/createCallable';
import type { ServerDependencies } from '../server/dependencies';

export interface AccountContext<
  RequiredAccess extends Access = 'public',
> extends CallContext<RequiredAccess> {
  auth: Auth;
  config: AccountConfig;
  logError: ServerDependencies['logError'];
}
