import { isAvailableAsync, shareAsync } from 'expo-sharing';

import type { FileSharing } from '@/services/FileSharing';

export const sharing: FileSharing = {
  isAvailable: () => isAvailableAsync(),
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
