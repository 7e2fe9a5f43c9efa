import type { Condition } from './conditions';
import type { IntentKind } from '../intent';

/**
 * A kind, a message that the rule is for, and the conditions that must all hold. With the kind null, the coach has
 * no answer, and later rules are not tried.
 */
export type Rule = [kind: IntentKind | null, example: string, ...conditions: Condition[]];
