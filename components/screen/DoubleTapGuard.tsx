import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

const BLOCK_DURATION_MS = 250;

type DoubleTapGuardProps = {
  stateKey?: string;
  /** By default the guard fills its parent. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/**
 * Blocks touches briefly after mounting and after `stateKey` changes, so that the second tap of a
 * double tap cannot press a control that the first one has put at the same position.
 */
export function DoubleTapGuard({
  stateKey = "",
  style = styles.fill,
  children,
}: DoubleTapGuardProps): ReactElement {
  const [unblockedKey, setUnblockedKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setUnblockedKey(stateKey), BLOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stateKey]);

  // A collapsable view is flattened whenever blocking ends, which re-attaches its native children.
  return (
    <View collapsable={false} style={[style, unblockedKey !== stateKey && styles.blocked]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, blocked: { pointerEvents: "none" } });
