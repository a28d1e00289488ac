import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Sharing } from '@/services/sharing';

export const deviceSharing: Sharing = {
  async shareJpeg(jpegBase64) {
    // On Android the receiving app can read the file after the sheet closes, so only the next share replaces it.
    const file = new File(Paths.cache, 'starwend-chart.jpg');
    file.write(jpegBase64, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
  },
};
