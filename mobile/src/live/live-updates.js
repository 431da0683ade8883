/** Mounted for as long as a user is signed in. */
export function LiveUpdates() {
  return null;
}
