import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getLocales } from "expo-localization";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";

import { audioFiles } from "./audioFiles";
import { audioPlayer } from "./audioPlayer";
import { billing } from "./billing";
import { DateTimePicker } from "./DateTimePicker";
import { dialogs } from "./dialogs";
import { createErrorReporter } from "./errorReporter";
import { createIdentityProviders } from "./identityProviders";
import { network } from "./network";
import { photoLibrary } from "./photoLibrary";
import { reminders } from "./reminders";
import { screenReader } from "./screenReader";
import { drawSecureRandom } from "./secureRandom";
import type { Services } from "./Services";
import { sharing } from "./sharing";
import { speechRecognizer } from "./speechRecognizer";
import { speechSynthesizer } from "./speechSynthesizer";
import { openDatabase } from "./sqlDatabase";
import { TabNavigator } from "./TabNavigator";
import { captureView } from "./viewCapture";

export function createDeviceServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    network,
    keyValueStorage: AsyncStorage,
    secureStorage: SecureStore,
    openDatabase,
    random: drawSecureRandom,
    createId: randomUUID,
    listLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    identityProviders: createIdentityProviders({
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
    billing,
    errorReporter: createErrorReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    audioFiles,
    audioPlayer,
    speechSynthesizer,
    speechRecognizer,
    reminders,
    captureView,
    sharing,
    photoLibrary,
    openSystemSettings: () => Linking.openSettings(),
    dialogs,
    screenReader,
    TabNavigator,
    DateTimePicker,
  };
}
