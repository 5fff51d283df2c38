import { File } from 'expo-file-system';

export async function deleteFileIfExists(uri: string): Promise<void> {
  const file = new File(uri);
  if (file.exists) file.delete();
}
