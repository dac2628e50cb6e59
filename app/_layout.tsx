import {
  DarkTheme,
  DefaultTheme,
  Stack,
  ThemeProvider,
  type ErrorBoundaryProps,
} from "expo-router";
import { hideAsync as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactElement } from "react";
import { useColorScheme } from "react-native";

import { AppProviders } from "../components/launch/AppProviders";
import { CrashScreen } from "../components/launch/CrashScreen";
import { useSession } from "../contexts/SessionContext";
import { useColors } from "../hooks/useColors";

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

/** Replaces the whole layout after a render error, so it needs providers of its own. */
export function ErrorBoundary(props: ErrorBoundaryProps): ReactElement {
  return (
    <AppProviders>
      <CrashScreen {...props} />
    </AppProviders>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
