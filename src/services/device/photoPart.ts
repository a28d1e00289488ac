import { File } from 'expo-file-system';

import type { CreatePhotoPart } from '@/services/backend/client';

export const createFilePhotoPart: CreatePhotoPart = (photoUri) => {
  if (!new File(photoUri).exists) throw new Error(`No file exists at photoUri "${photoUri}"`);
  return { uri: photoUri, name: 'photo.jpg', type: 'image/jpeg' };
};
