/** "unavailable" is a phone with neither biometrics nor a passcode. */
export type AuthenticationResult = 'passed' | 'failed' | 'cancelled' | 'unavailable';

export interface PrivacyLock {
  /** Asks for biometrics, with the phone's passcode as the fallback. */
  authenticate(labels: { promptMessage: string; cancelLabel: string }): Promise<AuthenticationResult>;
  setHiddenInAppSwitcher(isHidden: boolean): Promise<void>;
}
