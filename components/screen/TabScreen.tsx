import type { ReactElement, ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { MIN_TOUCH_SIZE, Spacing, TAB_BAR_HEIGHT } from "../../constants/Layout";
import { Text } from "../text/Text";
import { ScreenFrame } from "./ScreenFrame";
import { ScrollContent } from "./ScrollContent";

type TabScreenProps = { title: ReactNode; accessory?: ReactNode; children: ReactNode };

/** Returns the bottom padding that keeps the end of a tab's content above the tab bar. */
export function useTabBarInset(): number {
  // On iOS the safe area of a native tab already excludes the bar.
  return useSafeAreaInsets().bottom + (Platform.OS === "ios" ? 0 : TAB_BAR_HEIGHT);
}

export function TabScreen({ title, accessory, children }: TabScreenProps): ReactElement {
  const header = (
    <View style={styles.header}>
      {typeof title === "string" ? (
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
      ) : (
        title
      )}
      {accessory}
    </View>
  );
  return (
    <ScreenFrame header={header} extendsToBottom>
      {children}
    </ScreenFrame>
  );
}

export function TabScrollContent({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useTabBarInset() + Spacing.large;
  return <ScrollContent contentContainerStyle={{ paddingBottom }}>{children}</ScrollContent>;
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: Spacing.small,
    marginHorizontal: Spacing.screen,
    marginBottom: Spacing.small,
  },
});
