/**
 * The outcome of one prompt. Android keeps its prompt open after a mismatch, so it reports
 * `cancelled` or `lockout` and never `failure`.
 */
export type BiometricResult = 'success' | 'failure' | 'cancelled' | 'lockout' | 'unavailable';

export interface BiometricService {
  isEnrolled(): Promise<boolean>;
  /** Shows the system prompt, without the passcode fallback. */
  authenticate(promptMessage: string): Promise<BiometricResult>;
}

/** Keys match `[\w.-]+`, and values hold at most 2 KB. On iOS, values can outlive a reinstall. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
