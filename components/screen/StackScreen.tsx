import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Spacing } from "../../constants/Layout";
import { closeScreen } from "../../hooks/navigation";
import { IconButton } from "../button/IconButton";
import { Text } from "../text/Text";
import { HeaderRow } from "./HeaderRow";
import { ScreenFrame } from "./ScreenFrame";

type StackScreenProps = {
  title?: string;
  accessory?: ReactNode;
  onBack?: () => void;
  children: ReactNode;
};

/** A pushed screen with a back button. Its children are ScrollContent or a list, then ScreenFooter. */
export function StackScreen({
  title,
  accessory,
  onBack = closeScreen,
  children,
}: StackScreenProps): ReactElement {
  const { t } = useTranslation();
  const header = (
    <HeaderRow paddingBottom={Spacing.medium}>
      <IconButton icon="back" color="foreground" label={t("common.back")} onPress={onBack} />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="screenTitle">
            {title}
          </Text>
        ) : null}
      </View>
      {accessory}
    </HeaderRow>
  );
  return <ScreenFrame header={header}>{children}</ScreenFrame>;
}

const styles = StyleSheet.create({ title: { flex: 1 } });
