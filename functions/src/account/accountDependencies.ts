import { defineSecret, defineString, type SecretParam } from 'firebase-functions/params';

export interface AccountConfig {
  /** For example `smtps://user:password@smtp.example.com:465`. */
  smtpUrl: string;
  mailFrom: string;
  /** For example `{digits}@sms.example.com`. Null turns phone sign-in off. */
  smsGatewayTemplate: string | null;
  /** Keys the hash of sign-in codes. Six digits hashed without a key could be found by trying them all. */
  codeHashKey: string;
  /** The domain that passkeys are bound to. Null turns passkeys off. */
  passkeyDomain: string | null;
  passkeyOrigins: string[];
}

export interface AccountDependencies {
  /** The secrets that a function must bind before it calls `getConfig`. */
  secrets: SecretParam[];
  /** Firebase provides parameter values only while a function handles a request. */
  getConfig(): AccountConfig;
}

export function createProductionAccountDependencies(): AccountDependencies {
  const smtpUrl = defineSecret('SMTP_URL');
  const codeHashKey = defineSecret('CODE_HASH_KEY');
  const mailFrom = defineString('MAIL_FROM', { description: 'Sender of sign-in codes' });
  const smsGatewayTemplate = defineString('SMS_GATEWAY_TEMPLATE', {
    description: 'Address of the e-mail-to-SMS gateway, with {digits} for the phone number',
    default: '',
  });
  const passkeyDomain = defineString('PASSKEY_DOMAIN', {
    description: 'Domain that passkeys are bound to',
    default: '',
  });
  const passkeyOrigins = defineString('PASSKEY_ORIGINS', {
    description: 'Comma-separated WebAuthn origins of the iOS and Android apps',
    default: '',
  });

  return {
    secrets: [smtpUrl, codeHashKey],
    getConfig: () => ({
      smtpUrl: smtpUrl.value(),
      mailFrom: mailFrom.value(),
      smsGatewayTemplate: smsGatewayTemplate.value() || null,
      codeHashKey: codeHashKey.value(),
      passkeyDomain: passkeyDomain.value() || null,
      passkeyOrigins: passkeyOrigins.value().split(/\s*,\s*/),
    }),
  };
}
