import { extractTextFromImage } from 'expo-text-extractor';

import { textRecognizer } from './text-recognizer';

jest.mock('expo-text-extractor', () => ({
  extractTextFromImage: jest.fn(async () => ['Hi Tom,', 'Lunch?']),
}));

describe('recognizeText', () => {
  it('puts each block on its own line', async () => {
    expect(await textRecognizer.recognizeText('file:///cache/a.png')).toBe('Hi Tom,\nLunch?');
  });

  it('percent-decodes the URI', async () => {
    await textRecognizer.recognizeText('file:///cache/Screen%20Shot.png');

    expect(extractTextFromImage).toHaveBeenCalledWith('file:///cache/Screen Shot.png');
  });
});
