import axios from 'axios';

import { getInboxUrl } from './devServer';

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
