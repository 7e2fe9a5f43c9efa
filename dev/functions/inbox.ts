import axios from 'axios';

import { DEV_PROJECT_ID, getAuthUrl, getInboxUrl } from './devServer';

export interface InboxMessage {
  recipient: string;
  subject: string;
  text: string;
  /** The first six-digit number of the text. */
  code: string | null;
  receivedAt: number;
}

/** Lists the mail catcher's messages, newest first. */
export async function fetchInboxMessages(host?: string): Promise<InboxMessage[]> {
  const { data } = await axios.get<InboxMessage[]>(getInboxUrl(host));
  return data;
}

export async function fetchLatestCode(recipient: string): Promise<string> {
  const messages = await fetchInboxMessages();
  const code = messages.find((message) => message.recipient === recipient)?.code;
  if (!code) throw new Error(`The inbox has no code for recipient ${recipient}`);
  return code;
}

export interface AuthMail {
  email: string;
  requestType: 'PASSWORD_RESET' | 'VERIFY_EMAIL';
  oobCode: string;
  oobLink: string;
}

/** Lists the reset and verification mails, which the Auth emulator keeps instead of sending, newest first. */
export async function fetchAuthMails(host?: string): Promise<AuthMail[]> {
  const url = `${getAuthUrl(host)}/emulator/v1/projects/${DEV_PROJECT_ID}/oobCodes`;
  const { data } = await axios.get<{ oobCodes: AuthMail[] }>(url);
  return data.oobCodes.reverse();
}
