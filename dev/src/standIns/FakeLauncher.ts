import type { Launcher } from '../../../client/src/services/dependencies';

export class FakeLauncher implements Launcher {
  /** The URL schemes that an installed app handles. */
  installedSchemes = ['google.navigation', 'comgooglemaps', 'maps', 'waze', 'geo'];
  readonly openedUrls: string[] = [];
  settingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    if (!this.installedSchemes.some((scheme) => url.startsWith(`${scheme}:`))) {
      throw new Error(`No installed app handles url "${url}"`);
    }
    this.openedUrls.push(url);
  }

  async openSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
