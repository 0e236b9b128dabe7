import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { createFileUploadTransport } from '../mediaStore/createFileUploadTransport';
import type { FirebaseServicesOptions } from './createFirebaseServices';

export function createNativeFirebaseOptions(): Pick<
  FirebaseServicesOptions,
  'persistence' | 'uploadTransport'
> {
  return {
    persistence: getReactNativePersistence(createAsyncStorage('auth')),
    uploadTransport: createFileUploadTransport(),
  };
}
