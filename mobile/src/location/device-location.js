import { SECOND_MS } from '@taxi-request/common';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

const FIX_TIMEOUT_MS = 10 * SECOND_MS;

/** `code` is `location_denied` or `location_unavailable`. */
class LocationError extends Error {
  constructor(code) {
    super(code);
    this.code = code;
  }
}

export const toPoint = ({ coords }) => ({ lat: coords.latitude, lng: coords.longitude });

/** Asks for permission if need be, and gives the device's `{ lat, lng }` or a LocationError. */
export const locateDevice = () => locate(Location.requestForegroundPermissionsAsync());

/** The same, but it never shows a dialog: for repeated use. */
export const locateQuietly = () =>
  locate(Location.getForegroundPermissionsAsync(), { mayShowUserSettingsDialog: false });

async function locate(permission, options) {
  const { granted } = await permission;
  if (!granted) throw new LocationError('location_denied');

  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new LocationError('location_unavailable'));
    const timer = setTimeout(giveUp, FIX_TIMEOUT_MS);
    // Without `maximumAge`, a browser answers with a position of any age.
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      maximumAge: 0,
      ...options,
    })
      .then((position) => resolve(toPoint(position)), giveUp)
      .finally(() => clearTimeout(timer));
  });
}

/** Null on the web, where a page cannot open the browser's settings. */
export const openLocationSettings = Platform.OS === 'web' ? null : () => Linking.openSettings();
