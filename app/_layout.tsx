import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { LocaleProvider } from "../contexts/LocaleContext";
import { QueryProvider } from "../contexts/QueryProvider";
import { SessionProvider, useSession } from "../contexts/SessionContext";
import { useColors } from "../hooks/useColors";
import { useLaunchState } from "../hooks/useLaunchState";

function RootStack(): ReactElement {
  const { session } = useSession();
  const colors = useColors();
  const theme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  useEffect(() => void hideSplashScreen(), []);
  return (
    <ThemeProvider value={{ ...theme, colors: { ...theme.colors, background: colors.canvas } }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="(learner)" />
        </Stack.Protected>
        <Stack.Protected guard={session === null}>
          <Stack.Screen name="welcome" />
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

export default function RootLayout(): ReactElement | null {
  const launchState = useLaunchState();
  if (!launchState) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <QueryProvider>
        <LocaleProvider initialLocale={launchState.locale}>
          <SessionProvider initialSession={launchState.session}>
            <RootStack />
          </SessionProvider>
        </LocaleProvider>
      </QueryProvider>
    </GestureHandlerRootView>
  );
}
