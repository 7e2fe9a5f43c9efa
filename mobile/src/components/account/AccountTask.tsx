import { useAccountDiary } from '../../hooks/account/useAccountDiary';

export function AccountTask(): null {
  useAccountDiary();
  return null;
}
