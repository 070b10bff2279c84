export type LinksAdapter = {
  /** Opens `url` in the app that handles it. Rejects when no app does. */
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
};
