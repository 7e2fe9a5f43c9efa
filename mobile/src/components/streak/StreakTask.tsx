import { useLedgerCheckpoint } from '../../hooks/streak/useLedgerCheckpoint';

export function StreakTask(): null {
  useLedgerCheckpoint();
  return null;
}
