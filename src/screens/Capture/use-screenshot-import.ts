import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { isBlank } from '@/domain/text';

export interface Screenshot {
  /** Null when the picker could not load the image. */
  imageUri: string | null;
  status: 'reading' | 'read' | 'noText' | 'unreadable';
}

export interface ScreenshotImport {
  screenshot: Screenshot | null;
  addScreenshot(): Promise<void>;
  dismissScreenshot(): void;
}

export function useScreenshotImport(onText: (text: string) => void): ScreenshotImport {
  const { imagePicker, textRecognizer } = useServices();
  const [screenshot, setScreenshot] = useState<Screenshot | null>(null);

  // The thumbnail needs the cached copy until it is dismissed or the screen closes.
  useEffect(() => () => imagePicker.deletePickedImages(), [imagePicker]);

  async function addScreenshot(): Promise<void> {
    let imageUri: string | null = null;
    try {
      imageUri = await imagePicker.pickImage();
      if (imageUri === null) return;

      setScreenshot({ imageUri, status: 'reading' });
      const text = await textRecognizer.recognizeText(imageUri);
      const hasText = !isBlank(text);
      setScreenshot({ imageUri, status: hasText ? 'read' : 'noText' });
      if (hasText) onText(text);
    } catch {
      setScreenshot({ imageUri, status: 'unreadable' });
    }
  }

  function dismissScreenshot(): void {
    setScreenshot(null);
    imagePicker.deletePickedImages();
  }

  return { screenshot, addScreenshot, dismissScreenshot };
}
