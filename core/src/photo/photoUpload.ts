import { z } from 'zod';

import { type Contract, defineContract } from '../api/contract';

export const MAX_PHOTO_BYTE_COUNT = 6_000_000;
export const MAX_PHOTO_PIXEL_COUNT = 25_000_000;

/** How many plate photos, and how many label photos, one user may send in a day. */
export const DAILY_PHOTO_QUOTA = 60;

const BASE64_CHARACTERS_PER_BYTE = 4 / 3;
const REQUEST_ENVELOPE_BYTE_COUNT = 1024;

const PHOTO_REFUSALS = ['photoUnreadable', 'photoTooLarge'] as const;
export type PhotoRefusal = (typeof PHOTO_REFUSALS)[number];

const photoRequestSchema = z.object({ photoBase64: z.string() });

export type PhotoContract<ResponseSchema extends z.ZodType = z.ZodType> = Contract<
  typeof photoRequestSchema,
  ResponseSchema,
  'user',
  PhotoRefusal
>;

/** Defines a paid callable that reads one photo. It needs no account. */
export function definePhotoContract<ResponseSchema extends z.ZodType>(
  name: string,
  response: ResponseSchema,
): PhotoContract<ResponseSchema> {
  return defineContract({
    name,
    access: 'user',
    request: photoRequestSchema,
    response,
    refusals: PHOTO_REFUSALS,
    isPaid: true,
    maxRequestBytes: MAX_PHOTO_BYTE_COUNT * BASE64_CHARACTERS_PER_BYTE + REQUEST_ENVELOPE_BYTE_COUNT,
    maxCallsPerMinute: 20,
    maxCallsPerDay: DAILY_PHOTO_QUOTA,
  });
}
