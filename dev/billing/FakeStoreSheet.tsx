import AsyncStorage from "@react-native-async-storage/async-storage";
import { useSyncExternalStore, type ReactElement } from "react";
import { Button, StyleSheet, Text, View } from "react-native";

import type { Billing } from "../../services/billing";
import { Observable } from "../../storage/Observable";
import { createFakeBilling, FAKE_OUTCOMES } from "./fakeBilling";

type Prompt = { message: string; buttons: { title: string; onPress: () => void }[] };

const openPrompt = new Observable<Prompt | null>(null);

async function requestChoice<Choice extends string>(
  message: string,
  choices: readonly Choice[]
): Promise<Choice> {
  const choice = await new Promise<Choice>((resolve) => {
    const buttons = choices.map((title) => ({ title, onPress: () => resolve(title) }));
    openPrompt.set({ message, buttons });
  });
  openPrompt.set(null);
  return choice;
}

/** The fake store, with FakeStoreSheet as its payment sheet. */
export const interactiveBilling: Billing = {
  ...createFakeBilling(AsyncStorage, () =>
    requestChoice("Choose the outcome of this purchase.", FAKE_OUTCOMES)
  ),
  async openSubscriptionSettings() {
    await requestChoice("A release opens the store's subscription settings here.", ["OK"]);
  },
};

export function FakeStoreSheet(): ReactElement | null {
  const prompt = useSyncExternalStore(openPrompt.subscribe, openPrompt.getSnapshot);
  return (
    prompt && (
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <View style={styles.sheet}>
          <Text>Fake store: {prompt.message}</Text>
          {prompt.buttons.map((button) => (
            <Button key={button.title} color="#333" {...button} />
          ))}
        </View>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: "center", padding: 32, backgroundColor: "#0008" },
  sheet: { gap: 12, padding: 20, borderRadius: 12, backgroundColor: "#FFF" },
});
