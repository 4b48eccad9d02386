export type AuthenticationResult = 'success' | 'cancelled' | 'unavailable';

/** The phone's biometrics, with its passcode as the fallback. */
export interface Authenticator {
  /** Resolves with `unavailable` when the phone has no screen lock. */
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<AuthenticationResult>;
  setAppSwitcherHidden(isHidden: boolean): Promise<void>;
}
