import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '@/services/services';
import { exportDirectory } from './native-files';

export const nativeSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content }) {
    const file = new File(exportDirectory, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
