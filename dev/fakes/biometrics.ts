import type { BiometricResult, BiometricService } from '@/lib/device';

export class FakeBiometricService implements BiometricService {
  enrolled = true;
  /** The result of each prompt. A pending promise keeps the prompt open. */
  result: BiometricResult | Promise<BiometricResult> = 'success';
  promptCount = 0;

  async isEnrolled(): Promise<boolean> {
    return this.enrolled;
  }

  async authenticate(): Promise<BiometricResult> {
    if (!this.enrolled) return 'unavailable';
    this.promptCount += 1;
    return this.result;
  }
}
