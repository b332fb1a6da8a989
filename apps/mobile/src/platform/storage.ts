import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { createSingleProcessStorage, type KeyValueStorage } from './key-value-storage';

export const deviceStorage: KeyValueStorage = createSingleProcessStorage(AsyncStorage);

/** Backed by the iOS Keychain or the Android Keystore. A backup cannot move it to another phone. */
export const secureStorage: KeyValueStorage = createSingleProcessStorage({
  getItem: getItemAsync,
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
});
