import type { AppIcon, AppIconId } from '@dayring/mobile/src/services/appIcon/appIcon';
import { createStore, type StoreApi } from 'zustand/vanilla';

export function createFakeAppIcon(): AppIcon & { state: StoreApi<{ iconId: AppIconId }> } {
  const state = createStore<{ iconId: AppIconId }>(() => ({ iconId: 'Classic' }));
  return {
    state,
    getIconId: () => state.getState().iconId,
    async setIconId(iconId) {
      state.setState({ iconId });
      return 'changed';
    },
  };
}
