import type {AsyncStorage} from '@react-native-async-storage/async-storage';

/** Where the refresh token is kept. */
export interface Keystore {
  /** A browser has no keystore: the server keeps the token in an HttpOnly cookie. */
  usesCookie: boolean;
  read(): Promise<string | undefined>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Tells the present state and every change; gives a function that stops it. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface Device {
  storage: AsyncStorage;
  keystore: Keystore;
  connectivity: Connectivity;
}
