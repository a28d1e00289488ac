import type { HostInstance } from 'react-native';

export interface ScreenReader {
  /** Moves the VoiceOver or TalkBack cursor to `view`. */
  focusView(view: HostInstance): void;
}
