import { launchImageLibraryAsync } from 'expo-image-picker';

import { clearCacheDirectory } from './cache-files';
import { imagePicker } from './image-picker';

jest.mock('./cache-files');
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

describe('imagePicker', () => {
  it('returns the URI of the picked image', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///cache/a.png' }] });

    expect(await imagePicker.pickImage()).toBe('file:///cache/a.png');
  });

  it('returns null when the user cancels', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imagePicker.pickImage()).toBeNull();
  });

  it("clears the picker's cache directory", () => {
    imagePicker.deletePickedImages();

    expect(clearCacheDirectory).toHaveBeenCalledWith('ImagePicker');
  });
});
