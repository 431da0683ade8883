// Stands in for expo-location. Permission is denied until a test places the device.
import { runningTasks } from './fake-task-manager';

let position;

/** Grants permission at `{ lat, lng }`; null denies it again. */
export function placeDevice(point) {
  position = point && { coords: { latitude: point.lat, longitude: point.lng } };
}

const permission = async () => ({ granted: Boolean(position) });

export const Accuracy = { Balanced: 3, High: 4 };
export const ActivityType = { AutomotiveNavigation: 2 };
export const requestForegroundPermissionsAsync = jest.fn(permission);
export const getForegroundPermissionsAsync = jest.fn(permission);
export const getCurrentPositionAsync = jest.fn(async () => position);
export const startLocationUpdatesAsync = async (task, options) => runningTasks.set(task, options);
export const stopLocationUpdatesAsync = async (task) => runningTasks.delete(task);
