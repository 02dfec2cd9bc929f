/** Tells of changes for as long as the app runs. */
export interface Presence {
  watchOnline(tell: (online: boolean) => void): void;
  watchForeground(tell: (foreground: boolean) => void): void;
}
