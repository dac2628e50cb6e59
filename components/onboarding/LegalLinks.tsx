import type { ReactElement } from "react";
import { Linking, StyleSheet, View } from "react-native";

import { useLegalLinks } from "../../hooks/useLegalLinks";
import { Button } from "../button/Button";

export function LegalLinks(): ReactElement {
  const legalLinks = useLegalLinks();
  return (
    <View style={styles.links}>
      {legalLinks.map(({ label, url }) => (
        <Button
          key={url}
          variant="plain"
          label={label}
          onPress={() => void Linking.openURL(url)}
          style={styles.link}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
  link: { flexShrink: 1 },
});
