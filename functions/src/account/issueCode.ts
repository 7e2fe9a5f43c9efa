import type { issueCodeContract } from '@dayring/core/account/accountContracts';
import { extractDigits, type Recipient } from '@dayring/core/account/credentials';
import { createRefusal } from '@dayring/core/api/apiError';
import type { RequestOf, ResponseOf } from '@dayring/core/api/contract';

import type { AccountContext } from './accountContext';
import { createCodeMessage } from './codeMessage';
import { createCode } from './signInCodes';

/** Never looks the account up, so neither the reply nor its timing tells whether one exists. */
export async function issueCode(
  { recipient, locale }: RequestOf<typeof issueCodeContract>,
  context: AccountContext,
): Promise<ResponseOf<typeof issueCodeContract>> {
  const { smtpUrl, mailFrom, smsGatewayTemplate } = context.config;
  const mailAddress = getMailAddress(recipient, smsGatewayTemplate);
  const code = await createCode(recipient.address, context);
  const message = createCodeMessage(code, recipient.channel, locale);

  const { createTransport } = await import('nodemailer');
  try {
    await createTransport(smtpUrl).sendMail({ from: mailFrom, to: mailAddress, ...message });
  } catch (error) {
    context.logError('Sending a sign-in code failed', error);
    throw createRefusal('deliveryFailed', 'The SMTP server did not accept the message');
  }
  return {};
}

function getMailAddress({ channel, address }: Recipient, smsGatewayTemplate: string | null): string {
  if (channel === 'email') return address;
  if (smsGatewayTemplate === null)
    throw createRefusal('methodUnavailable', 'SMS_GATEWAY_TEMPLATE is not set');
  return smsGatewayTemplate.replace('{digits}', extractDigits(address));
}
