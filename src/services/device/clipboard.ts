import Clipboard from '@react-native-clipboard/clipboard';
import type { ClipboardService } from './types';

export const clipboard: ClipboardService = {
  getText: () => Clipboard.getString(),
  setText: text => Clipboard.setString(text),
};
