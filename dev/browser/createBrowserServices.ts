import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

import { drawSecureRandom } from "../../services/secureRandom";
import type { Services } from "../../services/Services";
import { openDatabase } from "../../services/sqlDatabase";
import { captureView } from "../../services/viewCapture";
import { createStandIns } from "../standIns";
import { audioFiles, audioPlayer } from "./audio";
import { keepCoveredScreensLaidOut } from "./coveredScreens";
import { DateTimePicker } from "./DateTimePicker";
import { photoLibrary, sharing } from "./downloads";
import { ignoreKeyboardPropErrors } from "./keyboardPropErrors";
import { network } from "./network";
import { reminders } from "./reminders";
import { speechRecognizer, speechSynthesizer } from "./speech";
import { TabNavigator } from "./TabNavigator";

export function createBrowserServices(): Services {
  keepCoveredScreensLaidOut();
  ignoreKeyboardPropErrors();
  return {
    ...createStandIns(location.hostname),
    network,
    keyValueStorage: AsyncStorage,
    secureStorage: {
      getItemAsync: async (key) => localStorage.getItem(`secure:${key}`),
      setItemAsync: async (key, value) => localStorage.setItem(`secure:${key}`, value),
      deleteItemAsync: async (key) => localStorage.removeItem(`secure:${key}`),
    },
    openDatabase,
    random: drawSecureRandom,
    createId: randomUUID,
    listLanguageTags: () => [...navigator.languages],
    errorReporter: { reportError: (error) => console.error(error) },
    audioFiles,
    audioPlayer,
    speechSynthesizer,
    speechRecognizer,
    reminders,
    captureView,
    sharing,
    photoLibrary,
    openSystemSettings: async () => alert("A phone opens its system settings here."),
    dialogs: {
      requestConfirmation: async ({ title, message }) => confirm(`${title}\n\n${message}`),
    },
    screenReader: { announceMessage: () => {}, focusElement: () => {} },
    TabNavigator,
    DateTimePicker,
  };
}
