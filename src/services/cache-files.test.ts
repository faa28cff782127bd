import { Directory } from 'expo-file-system';

import { clearCacheDirectory } from './cache-files';

jest.mock('expo-file-system', () => ({ Directory: jest.fn(), Paths: { cache: 'file:///cache' } }));

describe('clearCacheDirectory', () => {
  it('deletes the entries of the named directory', () => {
    const entry = { delete: jest.fn() };
    Directory.mockReturnValue({ exists: true, list: () => [entry] });

    clearCacheDirectory('Audio');

    expect(Directory).toHaveBeenCalledWith('file:///cache', 'Audio');
    expect(entry.delete).toHaveBeenCalled();
  });

  it('does not list a missing directory', () => {
    const list = jest.fn();
    Directory.mockReturnValue({ exists: false, list });

    clearCacheDirectory('Audio');

    expect(list).not.toHaveBeenCalled();
  });
});
