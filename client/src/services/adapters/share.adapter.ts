import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareService } from '../share';

export const nativeShareService: ShareService = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareTextFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
