import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createChunkedStorage } from './createChunkedStorage';

export const storage = createChunkedStorage(createAsyncStorage('kelpie'));
