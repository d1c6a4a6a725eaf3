import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/KeyValueStorage';
import { callNative } from './callNative';

export const keyValueStorage: KeyValueStorage = {
  getItem: (key) => callNative(() => AsyncStorage.getItem(key)),
  setItem: (key, value) => callNative(() => AsyncStorage.setItem(key, value)),
  removeItem: (key) => callNative(() => AsyncStorage.removeItem(key)),
};
