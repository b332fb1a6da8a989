import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createSingleProcessStorage, type KeyValueStorage } from './key-value-storage';

export const deviceStorage: KeyValueStorage = createSingleProcessStorage(AsyncStorage);

/** Backed by the iOS Keychain or the Android Keystore. */
export const secureStorage: KeyValueStorage = createSingleProcessStorage({
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
});
