import AsyncStorage from '@react-native-async-storage/async-storage';

import { type KeyValueStore } from '../../services/services';
import { throwStorageError } from '../nativeErrors';

export const keyValueStore: KeyValueStore = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(throwStorageError),
};
