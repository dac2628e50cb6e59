import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { LegalLinks } from "../onboarding/LegalLinks";
import { Text } from "../text/Text";

export function RenewalTerms(): ReactElement {
  const { t } = useTranslation();
  const storeName = useServices().billing.store === "apple" ? "App Store" : "Google Play";
  return (
    <View>
      <Text variant="footnote" color="foregroundMuted" isCentered>
        {t("vip.renewalTerms", { storeName })}
      </Text>
      <LegalLinks />
    </View>
  );
}
