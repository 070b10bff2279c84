import type { LinksAdapter } from '../../../src/device/links';

export const previewLinks: LinksAdapter = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async openSettings() {
    window.alert('On a phone, this opens Lightstack’s page in the system settings.');
  },
};
