import type { ComponentType } from "react";

import type { Random } from "../domain/random";
import type { AudioFiles } from "./audioFiles";
import type { AudioPlayer } from "./audioPlayer";
import type { Billing } from "./billing";
import type { DateTimePickerProps } from "./DateTimePicker";
import type { Dialogs } from "./dialogs";
import type { ErrorReporter } from "./errorReporter";
import type { IdentityProvider } from "./identityProviders";
import type { KeyValueStorage, SecureStorage } from "./keyValueStorage";
import type { Network } from "./network";
import type { PhotoLibrary } from "./photoLibrary";
import type { Reminders } from "./reminders";
import type { ScreenReader } from "./screenReader";
import type { Sharing } from "./sharing";
import type { SpeechRecognizer } from "./speechRecognizer";
import type { SpeechSynthesizer } from "./speechSynthesizer";
import type { SqlDatabase } from "./sqlDatabase";
import type { TabNavigatorProps } from "./TabNavigator";
import type { CaptureView } from "./viewCapture";

/** Everything that the app needs from the device. The entry point supplies the implementations. */
export type Services = {
  apiBaseUrl: string;
  network: Network;
  keyValueStorage: KeyValueStorage;
  secureStorage: SecureStorage;
  openDatabase: () => Promise<SqlDatabase>;
  random: Random;
  createId: () => string;
  /** The device's preferred languages as BCP 47 tags. */
  listLanguageTags: () => string[];
  identityProviders: IdentityProvider[];
  billing: Billing;
  errorReporter: ErrorReporter;
  audioFiles: AudioFiles;
  audioPlayer: AudioPlayer;
  speechSynthesizer: SpeechSynthesizer;
  speechRecognizer: SpeechRecognizer;
  reminders: Reminders;
  captureView: CaptureView;
  sharing: Sharing;
  photoLibrary: PhotoLibrary;
  /** Opens the app's page in the system settings, where a denied permission can be granted. */
  openSystemSettings: () => Promise<void>;
  dialogs: Dialogs;
  screenReader: ScreenReader;
  TabNavigator: ComponentType<TabNavigatorProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
};
