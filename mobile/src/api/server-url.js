import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 3000;

function findOrigin() {
  if (Platform.OS === 'web') return window.location.origin;
  const { extra, hostUri = 'localhost' } = Constants.expoConfig;
  // With no address set, a development build looks on the computer that serves its code.
  return extra.apiUrl ?? `http://${hostUri.split(':')[0]}:${DEVELOPMENT_PORT}`;
}

export const SERVER_ORIGIN = findOrigin();

/** Makes a path on the backend absolute, and leaves a full address as it is. */
export const serverUrl = (path) => (path.startsWith('/') ? SERVER_ORIGIN + path : path);
