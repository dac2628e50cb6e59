import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { AndroidSymbol, SFSymbol } from "expo-symbols";
import type { ReactElement } from "react";

import type { Palette } from "../constants/Colors";

export type Tab = {
  routeName: string;
  label: string;
  symbol: { ios: SFSymbol; android: AndroidSymbol };
};
export type TabNavigatorProps = { tabs: Tab[]; colors: Palette };

export function TabNavigator({ tabs, colors }: TabNavigatorProps): ReactElement {
  return (
    <NativeTabs
      tintColor={colors.primary}
      backgroundColor={colors.surface}
      indicatorColor={colors.primaryContainer}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {tabs.map(({ routeName, label, symbol }) => (
        // Screens apply their own insets, so that the forest can extend under the bar.
        <NativeTabs.Trigger key={routeName} name={routeName} disableAutomaticContentInsets>
          <NativeTabs.Trigger.Icon sf={symbol.ios} md={symbol.android} />
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
