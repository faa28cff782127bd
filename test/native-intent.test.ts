import { redirectSystemPath } from '@/app/+native-intent';

const SHARE_URL = 'sayso://dataUrl=saysoShareKey?nonce=1#text';

describe('redirectSystemPath', () => {
  it.each([SHARE_URL, 'sayso://auth?code=1&state=2'])('does not navigate for %s', (path) => {
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });

  it('starts at Home when a share launches the app', () => {
    expect(redirectSystemPath({ path: SHARE_URL, initial: true })).toBe('/');
  });

  it('returns any other link unchanged', () => {
    expect(redirectSystemPath({ path: 'sayso://settings', initial: false })).toBe('sayso://settings');
  });
});
