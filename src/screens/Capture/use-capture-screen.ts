import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import type { NoticeProps } from '@/components/Notice';
import { useServices } from '@/contexts/services-context';
import type { CaptureSource, Reply } from '@/domain/reply';
import {
  appendImportedText,
  countCharacters,
  isBlank,
  isValidLength,
  MAX_MESSAGE_LENGTH,
} from '@/domain/text';
import { useReplyMutations } from '@/hooks/use-replies';
import { useSavedText } from '@/hooks/use-saved-text';
import { formatNumber } from '@/utils/format';

import { type ScreenshotImport, useScreenshotImport } from './use-screenshot-import';

const TRUNCATION_NOTICE: NoticeProps = {
  message: `The text was cut off at ${formatNumber(MAX_MESSAGE_LENGTH)} characters.`,
  color: 'warning',
  icon: 'cut-outline',
};

const EMPTY_CLIPBOARD_NOTICE: NoticeProps = {
  message: 'Nothing to paste. Copy the message first, and allow pasting if asked.',
  color: 'warning',
  icon: 'clipboard-outline',
};

interface CaptureViewModel extends ScreenshotImport {
  text: string;
  characterCount: number;
  canContinue: boolean;
  notice: NoticeProps | null;
  changeText(text: string): void;
  pasteText(): Promise<void>;
  openGist(): Promise<void>;
}

export function useCaptureScreen(storedReply: Reply | null): CaptureViewModel {
  const { id, truncated } = useLocalSearchParams<{ id: string; truncated?: string }>();
  const { clipboard } = useServices();
  const { saveInput } = useReplyMutations();
  const [notice, setNotice] = useState(truncated ? TRUNCATION_NOTICE : null);
  const { text, setText, getLatestText } = useSavedText(storedReply?.capturedText ?? '', (capturedText) =>
    saveInput(id, 'reply', { capturedText }),
  );
  const screenshotImport = useScreenshotImport((recognizedText) => importText(recognizedText, 'screenshot'));

  function importText(importedText: string, captureSource: CaptureSource): void {
    const result = appendImportedText(getLatestText(), importedText);
    setText(result.text);
    setNotice(result.isTruncated ? TRUNCATION_NOTICE : null);
    void saveInput(id, 'reply', { captureSource });
  }

  async function pasteText(): Promise<void> {
    const clipboardText = await clipboard.readText().catch(() => '');
    if (isBlank(clipboardText)) setNotice(EMPTY_CLIPBOARD_NOTICE);
    else importText(clipboardText, 'paste');
  }

  function changeText(nextText: string): void {
    setText(nextText);
    setNotice(null);
  }

  async function openGist(): Promise<void> {
    // The save of the last keystroke may still be queued, and the Gist screen needs the stored reply.
    const isSaved = await saveInput(id, 'reply', { capturedText: text });
    if (isSaved) router.navigate(`/gist/${id}`);
  }

  return {
    ...screenshotImport,
    addScreenshot() {
      setNotice(null);
      return screenshotImport.addScreenshot();
    },
    text,
    characterCount: countCharacters(text),
    canContinue: isValidLength(text, MAX_MESSAGE_LENGTH),
    notice,
    changeText,
    pasteText,
    openGist,
  };
}
