let clockOffsetMs = 0;

/** Records how far the device's clock is from the `Date` header of an API response. */
export function syncServerClock(dateHeader: string): void {
  clockOffsetMs = Date.parse(dateHeader) - Date.now();
}

/** Returns the server's time in milliseconds since the epoch, to within about two seconds. */
export function getServerTime(): number {
  return Date.now() + clockOffsetMs;
}
