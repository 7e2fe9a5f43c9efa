import {
  checkAccountDeletedContract,
  deleteAccountContract,
  getSignInMethodsContract,
  issueCodeContract,
  verifyCodeContract,
} from '@dayring/core/account/accountContracts';
import {
  finishPasskeyRegistrationContract,
  finishPasskeySignInContract,
  listPasskeysContract,
  removePasskeyContract,
  startPasskeyRegistrationContract,
  startPasskeySignInContract,
} from '@dayring/core/account/passkeyContracts';
import type { Contract, RequestOf } from '@dayring/core/api/contract';
import type { CallableOptions } from 'firebase-functions/https';
import type { z } from 'zod';

import type { AccountContext } from './accountContext';
import { deleteAccount } from './deleteAccount';
import { issueCode } from './issueCode';
import {
  finishPasskeyRegistration,
  finishPasskeySignIn,
  startPasskeyRegistration,
  startPasskeySignIn,
} from './passkeyCeremonies';
import { listPasskeys, removePasskey } from './passkeyStore';
import { verifyCode } from './verifyCode';
import { createCallable } from '../server/createCallable';
import type { ServerDependencies } from '../server/dependencies';
import type { FunctionMap } from '../server/functionMap';

export function createAccountFunctions(dependencies: ServerDependencies): FunctionMap {
  const { auth, account, logError } = dependencies;

  function createAccountCallable<C extends Contract>(
    contract: C,
    handleCall: (
      request: RequestOf<C>,
      context: AccountContext<C['access']>,
    ) => Promise<z.input<C['response']>>,
    options?: CallableOptions,
  ): FunctionMap {
    return createCallable(
      dependencies,
      contract,
      (request, context) => handleCall(request, { ...context, auth, logError, config: account.getConfig() }),
      { secrets: account.secrets, ...options },
    );
  }

  return {
    ...createAccountCallable(getSignInMethodsContract, async (_request, { config }) => ({
      hasPhone: config.smsGatewayTemplate !== null,
      hasPasskey: config.passkeyDomain !== null,
    })),
    ...createAccountCallable(issueCodeContract, issueCode),
    ...createAccountCallable(verifyCodeContract, verifyCode),
    ...createAccountCallable(startPasskeyRegistrationContract, startPasskeyRegistration),
    ...createAccountCallable(finishPasskeyRegistrationContract, finishPasskeyRegistration),
    ...createAccountCallable(startPasskeySignInContract, startPasskeySignIn),
    ...createAccountCallable(finishPasskeySignInContract, finishPasskeySignIn),
    ...createAccountCallable(listPasskeysContract, async (_request, { firestore, uid }) => ({
      passkeys: await listPasskeys(firestore, uid),
    })),
    ...createAccountCallable(removePasskeyContract, removePasskey),
    ...createAccountCallable(deleteAccountContract, deleteAccount, { timeoutSeconds: 300 }),
    ...createAccountCallable(checkAccountDeletedContract, async ({ uid }) => ({
      isDeleted: (await auth.getUsers([{ uid }])).users.length === 0,
    })),
  };
}
