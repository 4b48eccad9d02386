export interface UrlOpener {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}
