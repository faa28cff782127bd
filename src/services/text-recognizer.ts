import { extractTextFromImage } from 'expo-text-extractor';

export interface TextRecognizer {
  /** Runs on the device. Resolves to an empty string when the image has no text. */
  recognizeText(imageUri: string): Promise<string>;
}

export const textRecognizer: TextRecognizer = {
  async recognizeText(imageUri) {
    // The library strips the scheme and opens the remainder as a path without percent-decoding it.
    const blocks = await extractTextFromImage(decodeURIComponent(imageUri));
    return blocks.join('\n');
  },
};
