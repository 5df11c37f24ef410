/** Writes a failure to the device log. Nothing is sent anywhere. */
export function reportError(error: unknown): void {
  console.warn(error);
}
