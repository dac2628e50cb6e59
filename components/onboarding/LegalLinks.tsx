import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { Button } from "../button/Button";

export const LEGAL_PAGES = ["terms", "privacy"] as const;

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { apiBaseUrl } = useServices();
  return (
    <View style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Button
          key={page}
          variant="plain"
          label={t(`onboarding.${page}`)}
          onPress={() => void Linking.openURL(`${apiBaseUrl}/${page}`)}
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
