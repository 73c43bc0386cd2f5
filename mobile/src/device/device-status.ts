export interface DeviceStatus {
  isOnline: boolean;
  /** False only in the `background` app state. The iOS `inactive` state counts as foreground. */
  isForeground: boolean;
}
