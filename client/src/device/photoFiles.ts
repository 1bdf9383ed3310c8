import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoFiles } from '../services/dependencies';

const photoDirectory = new Directory(Paths.document, 'photos');

function getFile(fileName: string): File {
  return new File(photoDirectory, fileName);
}

export const photoFiles: PhotoFiles = {
  async importFile(sourceUri, fileName) {
    photoDirectory.create({ idempotent: true });
    await new File(sourceUri).move(getFile(fileName));
  },
  getUri: (fileName) => getFile(fileName).uri,
  hasFile: (fileName) => getFile(fileName).exists,
  deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },
};
