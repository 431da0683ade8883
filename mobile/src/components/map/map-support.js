import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Android's map view crashes without a Google Maps key, whoever draws the tiles. */
export const hasInteractiveMap = () =>
  Platform.OS !== 'android' || Boolean(Constants.expoConfig.extra.hasGoogleMapsKey);
