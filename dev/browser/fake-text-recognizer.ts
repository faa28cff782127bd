import type { TextRecognizer } from '@/services/text-recognizer';

import { readSwitch } from './switches';

const RECOGNITION_LATENCY_MS = 900;
const SAMPLE_TEXT = 'Hi! Any chance you could send the revised floor plan today? The client is asking.';

/** Ignores the image. The `screenshot` switch selects the result. */
export const fakeTextRecognizer: TextRecognizer = {
  async recognizeText() {
    await new Promise((resolve) => setTimeout(resolve, RECOGNITION_LATENCY_MS));
    const outcome = readSwitch('screenshot', ['text', 'long', 'empty', 'failure']);
    if (outcome === 'failure') throw new Error('The screenshot switch is set to "failure"');
    return { text: SAMPLE_TEXT, long: `${SAMPLE_TEXT}\n`.repeat(110), empty: '' }[outcome];
  },
};
