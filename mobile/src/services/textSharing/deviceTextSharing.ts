import { Share } from 'react-native';

import type { TextSharing } from './textSharing';

export const deviceTextSharing: TextSharing = {
  async shareText(message) {
    await Share.share({ message });
  },
};
