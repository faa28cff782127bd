import { renderHook } from '@testing-library/react-native';
import { useShareIntent } from 'expo-share-intent';

import { useShareListener } from './share-listener';

jest.mock('expo-share-intent', () => ({ useShareIntent: jest.fn() }));

const onShare = jest.fn();
const resetShareIntent = jest.fn();

/** The library reports even a cold-start share only after the first render. */
function renderAndShare(shareIntent) {
  useShareIntent.mockReturnValue({ hasShareIntent: false, shareIntent: { text: null }, resetShareIntent });
  const hook = renderHook(() => useShareListener((text) => onShare(text)));
  useShareIntent.mockReturnValue({ hasShareIntent: true, shareIntent, resetShareIntent });
  hook.rerender();
  return hook;
}

describe('useShareListener', () => {
  it('delivers a share once across renders', () => {
    renderAndShare({ type: 'text', text: 'Lunch?' }).rerender();

    expect(onShare.mock.calls).toEqual([['Lunch?']]);
  });

  it('delivers the whole message when it contains a link', () => {
    renderAndShare({ type: 'weburl', text: 'See https://example.com today', webUrl: 'https://example.com' });

    expect(onShare).toHaveBeenCalledWith('See https://example.com today');
  });

  it('clears the native copy of a delivered share', () => {
    renderAndShare({ type: 'text', text: 'Lunch?' });

    expect(resetShareIntent).toHaveBeenCalledTimes(1);
  });

  it('delivers a shared file as empty text', () => {
    renderAndShare({ type: 'file', text: null, files: [{}] });

    expect(onShare).toHaveBeenCalledWith('');
  });

  it('turns resetOnBackground off', () => {
    renderAndShare({ text: null });

    expect(useShareIntent).toHaveBeenCalledWith({ resetOnBackground: false });
  });
});
