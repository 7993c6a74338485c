import type { LinkService } from '@/lib/device';

export class FakeLinkService implements LinkService {
  canOpenUrls = true;
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    if (!this.canOpenUrls) throw new Error(`No app can open url=${url}`);
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
