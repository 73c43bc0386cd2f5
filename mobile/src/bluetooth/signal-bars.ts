/** Returns `rssi` in dBm, or null for the values that mean "unavailable": 0 and 127. */
export function normalizeRssi(rssi: number | null): number | null {
  return rssi === 0 || rssi === 127 ? null : rssi;
}

/** Returns 1 to 4 bars, or 0 when `rssi` is unknown. */
export function getSignalBarCount(rssi: number | null): number {
  const rssiDbm = normalizeRssi(rssi);
  if (rssiDbm === null) return 0;
  if (rssiDbm >= -60) return 4;
  if (rssiDbm >= -70) return 3;
  if (rssiDbm >= -80) return 2;
  return 1;
}
