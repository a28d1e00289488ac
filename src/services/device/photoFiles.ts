import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '@/services/photos';

const getDirectory = () => new Directory(Paths.document, 'charts');
const getFile = (fileName: string) => new File(getDirectory(), fileName);

export const devicePhotoFiles: PhotoFiles = {
  async writeFile(fileName, bytes) {
    getDirectory().create({ idempotent: true });
    getFile(fileName).write(bytes);
  },

  readFile: (fileName) => getFile(fileName).bytes(),

  async findFileUri(fileName) {
    const file = getFile(fileName);
    return file.exists ? file.uri : null;
  },

  async deleteFile(fileName) {
    const file = getFile(fileName);
    if (file.exists) file.delete();
  },

  async listFileNames() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map(({ name }) => name) : [];
  },
};
