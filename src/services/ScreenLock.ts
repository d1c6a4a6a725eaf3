export interface ScreenLock {
  /** Resolves false when the accessibility service is not connected or the system refuses. */
  lockScreen(): Promise<boolean>;
}
