import { z } from 'zod';

/** Leaves out 0, 1, I and O, which are easy to misread. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

export const inviteCodeSchema = z
  .string()
  .regex(new RegExp(`^[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}$`));

export type InviteKind = 'clan' | 'friend';

const INVITE_LINK = /dayring:\/\/(?:clan|friend)\/([\w-]+)/i;

export function createInviteLink(kind: InviteKind, code: string): string {
  return `dayring://${kind}/${code}`;
}

export function formatInviteCode(code: string): string {
  return `${code.slice(0, INVITE_CODE_LENGTH / 2)}-${code.slice(INVITE_CODE_LENGTH / 2)}`;
}

/** Reads a code in any letter case and spacing, or from a pasted invitation. Returns null for other text. */
export function parseInviteCode(text: string): string | null {
  const codeText = INVITE_LINK.exec(text)?.[1] ?? text;
  return inviteCodeSchema.safeParse(codeText.replace(/[\s–—-]/g, '').toUpperCase()).data ?? null;
}
