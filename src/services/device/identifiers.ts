import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Identifiers } from '@/services/identifiers';

export const deviceIdentifiers: Identifiers = {
  createUuid: randomUUID,
  hashText: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
