import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MIN_TOUCH_SIZE, Radius, Spacing } from "../../constants/Layout";
import { MAX_QUERY_LENGTH } from "../../domain/search";
import { useColors } from "../../hooks/useColors";
import { IconButton } from "../button/IconButton";
import { BaseTextInput } from "../form/TextField";
import { Icon } from "../icon/Icon";

type SearchFieldProps = { text: string; onChangeText: (text: string) => void };

/** `text` must be exactly what was typed: a rewritten value would end an IME's composition. */
export function SearchField({ text, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.field}>
      <BaseTextInput
        role="searchbox"
        aria-label={t("words.search.label")}
        placeholder={t("words.search.placeholder")}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        style={[styles.input, { borderColor: colors.surface }, text !== "" && styles.filledInput]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={20} />
      </View>
      {text !== "" && (
        <View style={styles.clearButton}>
          <IconButton
            icon="close"
            label={t("words.search.clear")}
            onPress={() => onChangeText("")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: "center", marginHorizontal: Spacing.screen },
  input: { minHeight: 48, borderRadius: Radius.pill, paddingLeft: MIN_TOUCH_SIZE },
  filledInput: { paddingRight: MIN_TOUCH_SIZE },
  icon: { position: "absolute", left: Spacing.large, pointerEvents: "none" },
  clearButton: { position: "absolute", right: Spacing.tiny },
});
