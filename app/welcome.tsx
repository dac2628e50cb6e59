import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "../components/button/Button";
import { Icon } from "../components/icon/Icon";
import { LegalLinks } from "../components/onboarding/LegalLinks";
import { ProviderButtons } from "../components/onboarding/ProviderButtons";
import { WelcomeScene } from "../components/onboarding/WelcomeScene";
import { ScreenFrame } from "../components/screen/ScreenFrame";
import { ScrollContent } from "../components/screen/ScrollContent";
import { JapaneseText } from "../components/text/JapaneseText";
import { Text } from "../components/text/Text";
import { Spacing } from "../constants/Layout";
import { FontFamily } from "../constants/Type";
import { useLocale } from "../contexts/LocaleContext";
import { useSession } from "../contexts/SessionContext";
import { LOCALE_NAMES } from "../locales";

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { locale } = useLocale();
  const { wasRefused } = useSession();
  return (
    <ScreenFrame>
      <ScrollContent contentContainerStyle={styles.content}>
        <Button
          variant="plain"
          icon={<Icon name="globe" size={18} color="primary" />}
          label={LOCALE_NAMES[locale]}
          onPress={() => router.navigate("/language")}
          style={styles.language}
        />
        <View style={styles.introduction}>
          <WelcomeScene />
          <View>
            <JapaneseText size={18} color="accent" isCentered>
              芽生え
            </JapaneseText>
            <Text role="heading" variant="display" isCentered style={styles.name}>
              Mebae
            </Text>
            <Text color="foregroundMuted" isCentered>
              {t(wasRefused ? "onboarding.sessionExpired" : "onboarding.tagline")}
            </Text>
          </View>
        </View>
        <View style={styles.actions}>
          <Button
            label={t("onboarding.continueWithEmail")}
            onPress={() => router.navigate("/sign-in")}
          />
          <ProviderButtons />
          <LegalLinks />
        </View>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: Spacing.medium, paddingBottom: 0 },
  language: { alignSelf: "flex-end" },
  introduction: { flexGrow: 1, justifyContent: "center", gap: Spacing.section },
  name: { fontFamily: FontFamily.serifBold, fontWeight: "400" },
  actions: { gap: 10 },
});
