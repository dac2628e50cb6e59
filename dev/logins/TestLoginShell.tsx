import { reloadAppAsync } from "expo";
import {
  useState,
  useSyncExternalStore,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from "react";
import { Pressable, StyleSheet, Text, View } from "react-native";
import { initialWindowMetrics } from "react-native-safe-area-context";

import type { Services } from "../../services/Services";
import { loadSession } from "../../storage/deviceState";
import { Observable } from "../../storage/Observable";
import { startTestSession, TEST_LOGINS, type TestLogin } from "./testLogins";

function TestLoginBar({ services }: { services: Services }): ReactElement {
  const [status, setStatus] = useState("Test login:");

  async function signIn(login: TestLogin): Promise<void> {
    setStatus("Signing in…");
    try {
      await startTestSession(services, login);
      await reloadAppAsync();
    } catch (error) {
      setStatus(String(error));
    }
  }

  return (
    <View testID="test-logins" style={styles.bar}>
      <Text style={styles.text}>{status}</Text>
      {TEST_LOGINS.map((login) => (
        <Pressable
          key={login.label}
          role="button"
          onPress={() => void signIn(login)}
          style={styles.button}
        >
          <Text style={[styles.text, styles.link]}>{login.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

type ShellProps = { children?: ReactNode };

/** Returns a wrapper that shows the test logins under the app while no session is stored. */
export function createTestLoginShell(baseServices: Services): {
  services: Services;
  TestLoginShell: ComponentType<ShellProps>;
} {
  const storage = baseServices.secureStorage;
  const isSignedOut = new Observable(false);
  const checkSession = async (): Promise<void> =>
    isSignedOut.set((await loadSession(storage)) === null);
  void checkSession();

  function TestLoginShell({ children }: ShellProps): ReactElement {
    const showsLogins = useSyncExternalStore(isSignedOut.subscribe, isSignedOut.getSnapshot);
    return (
      <View style={styles.shell}>
        {children}
        {showsLogins && <TestLoginBar services={baseServices} />}
      </View>
    );
  }

  const secureStorage: Services["secureStorage"] = {
    getItemAsync: storage.getItemAsync,
    setItemAsync: (key, value) => storage.setItemAsync(key, value).then(checkSession),
    deleteItemAsync: (key) => storage.deleteItemAsync(key).then(checkSession),
  };
  return { services: { ...baseServices, secureStorage }, TestLoginShell };
}

const styles = StyleSheet.create({
  shell: { flex: 1 },
  bar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: "#222",
    paddingBottom: initialWindowMetrics?.insets.bottom,
  },
  button: { minHeight: 44, justifyContent: "center", paddingHorizontal: 8 },
  text: { color: "#FFF", fontSize: 13 },
  link: { textDecorationLine: "underline" },
});
