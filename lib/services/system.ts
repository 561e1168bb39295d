export interface SystemService {
  appVersion: string;
  hideSplashScreen(): void;
  /** Styles system dialogs and the root view. A null `colorScheme` follows the device. */
  applyTheme(colorScheme: 'light' | 'dark' | null, backgroundColor: string): Promise<void>;
  openSettings(): Promise<void>;
  setKeepAwake(isEnabled: boolean): Promise<void>;
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
}
