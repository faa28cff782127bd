import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  /** Resolves to an empty string when the clipboard has no text, or when iOS denies the paste. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    const isWritten = await setStringAsync(text);
    if (!isWritten) throw new Error('Clipboard.setStringAsync returned false');
  },
};
