import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The backend serves the web build itself; a phone is told its address when the app is built. */
export const SERVER_ORIGIN =
  Platform.OS === 'web' ? window.location.origin : Constants.expoConfig.extra.apiUrl;

/** Makes a path on the backend absolute, and leaves a full address as it is. */
export const serverUrl = (path) => (path.startsWith('/') ? SERVER_ORIGIN + path : path);
