export interface Display {
  setKeepAwake(isKeptAwake: boolean): void;
  /** Hides or shows the status bar and Android's navigation bar. */
  setSystemBarsHidden(areHidden: boolean): void;
  hideSplashScreen(): void;
}
