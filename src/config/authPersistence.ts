// Where Firebase Authentication keeps its session on phones.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';

// The function exists in the SDK's React Native build but not in its published types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function listAuthPersistences(): Persistence[] {
  return [getReactNativePersistence(AsyncStorage)];
}
