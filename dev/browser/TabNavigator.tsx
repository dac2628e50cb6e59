import { Tabs } from "expo-router/js-tabs";
import { SymbolView } from "expo-symbols";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "../../components/button/Touchable";
import { Text } from "../../components/text/Text";
import { Radius } from "../../constants/Layout";
import type { TabNavigatorProps } from "../../services/TabNavigator";

/** Imitates the floating native tab bar. */
export function TabNavigator({ tabs, colors }: TabNavigatorProps): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <View
          role="tablist"
          style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.outline }]}
        >
          {tabs.map(({ routeName, label, symbol }) => {
            const isSelected = state.routes[state.index]?.name === routeName;
            const color = isSelected ? "primary" : "foregroundMuted";
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(routeName)}
                style={styles.tab}
              >
                <SymbolView name={{ web: symbol.android }} size={24} tintColor={colors[color]} />
                <Text variant="caption" color={color} numberOfLines={1}>
                  {label}
                </Text>
              </Touchable>
            );
          })}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    left: 14,
    right: 14,
    bottom: 16,
    flexDirection: "row",
    paddingHorizontal: 8,
    borderRadius: Radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: "0 2px 12px #0003",
  },
  tab: { flex: 1, height: 58, alignItems: "center", justifyContent: "center" },
});
