import type { CrashReporter } from '@/lib/device';

export class FakeCrashReporter implements CrashReporter {
  userId: string | null = null;
  readonly errors: Error[] = [];

  setUserId(userId: string | null): void {
    this.userId = userId;
  }

  reportError(error: Error): void {
    this.errors.push(error);
  }
}
