import { useRef, useState } from 'react';

interface SavedText {
  text: string;
  setText(text: string): void;
  /** For asynchronous handlers, whose `text` may be from an earlier render. */
  getLatestText(): string;
}

/** Holds a field's text in component state, so that typing never waits for `saveText`. */
export function useSavedText(initialText: string, saveText: (text: string) => unknown): SavedText {
  const [text, setRenderedText] = useState(initialText);
  const latestText = useRef(initialText);

  function setText(nextText: string): void {
    latestText.current = nextText;
    setRenderedText(nextText);
    saveText(nextText);
  }

  return { text, setText, getLatestText: () => latestText.current };
}
