import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { ShareService } from '../share';
import { EXPORT_DIRECTORY_NAME } from './files.adapter';

/** iOS presents the share sheet on the top view controller. If that is a closing dialog, the sheet closes too. */
const DIALOG_DISMISSAL_DELAY_MS = 400;

export const nativeShareService: ShareService = {
  async shareText(message) {
    await Share.share({ message });
  },
  async shareTextFile({ name, mimeType, text }) {
    // Not deleted here: on Android, the receiving app can read the file after shareAsync resolves.
    const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await new Promise((resolve) => setTimeout(resolve, DIALOG_DISMISSAL_DELAY_MS));
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },
};
