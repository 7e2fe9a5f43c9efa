import type { z } from 'zod';

/** Who may call: anyone, any Firebase user including an anonymous one, or a signed-in account. */
export type Access = 'public' | 'user' | 'account';

/** Describes one callable function. The app and the server both work from it. */
export interface Contract<
  RequestSchema extends z.ZodType = z.ZodType,
  ResponseSchema extends z.ZodType = z.ZodType,
  RequiredAccess extends Access = Access,
  RefusalCode extends string = string,
> {
  /** The name of the deployed function. */
  name: string;
  access: RequiredAccess;
  request: RequestSchema;
  response: ResponseSchema;
  /** The reasons for which the function can turn down a well-formed request. */
  refusals: readonly RefusalCode[];
  isPaid: boolean;
  maxRequestBytes: number;
  /** Per caller. Counted in the memory of each function instance, so it costs no Firestore write. */
  maxCallsPerMinute: number;
  /** Per caller and UTC day. Counted in Firestore, at one read and one write per call. */
  maxCallsPerDay: number | null;
}

export type RequestInput<C extends Contract> = z.input<C['request']>;
export type RequestOf<C extends Contract> = z.output<C['request']>;
export type ResponseOf<C extends Contract> = z.output<C['response']>;
export type RefusalOf<C extends Contract> = C['refusals'][number];

const CONTRACT_DEFAULTS = {
  refusals: [],
  isPaid: false,
  maxRequestBytes: 4096,
  maxCallsPerMinute: 120,
  maxCallsPerDay: null,
};

type WithDefaults<C extends Contract> = Partial<C> & Omit<C, keyof typeof CONTRACT_DEFAULTS>;

export function defineContract<
  RequestSchema extends z.ZodType,
  ResponseSchema extends z.ZodType,
  RequiredAccess extends Access,
  const RefusalCode extends string = never,
>(
  definition: WithDefaults<Contract<RequestSchema, ResponseSchema, RequiredAccess, RefusalCode>>,
): Contract<RequestSchema, ResponseSchema, RequiredAccess, RefusalCode> {
  return { ...CONTRACT_DEFAULTS, ...definition };
}
