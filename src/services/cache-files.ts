import { Directory, Paths } from 'expo-file-system';

/** Keeps the directory itself, because an existing iOS recorder does not create it again. */
export function clearCacheDirectory(directoryName: string): void {
  const directory = new Directory(Paths.cache, directoryName);
  if (!directory.exists) return;
  for (const entry of directory.list()) entry.delete();
}
