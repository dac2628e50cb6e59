import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

const SHIELD_DURATION_MS = 250;

type TapShieldProps = { stateKey: string; children: ReactNode };

/**
 * Ignores touches for a moment after mounting and after `stateKey` changes, so that the second tap of
 * a double tap cannot land on whatever the first one brought under the finger.
 */
export function TapShield({ stateKey, children }: TapShieldProps): ReactElement {
  const [settledKey, setSettledKey] = useState<string | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(stateKey), SHIELD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [stateKey]);
  // Otherwise the view is flattened whenever the shield ends, which re-attaches its native children.
  return (
    <View collapsable={false} style={[styles.fill, settledKey !== stateKey && styles.shielded]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, shielded: { pointerEvents: "none" } });
