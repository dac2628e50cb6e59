import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import type { ColorName } from "../../constants/Colors";
import { Spacing } from "../../constants/Layout";
import { useColors } from "../../hooks/useColors";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Touchable } from "../button/Touchable";
import { ErrorText } from "../form/ErrorText";
import { Icon, type IconName } from "../icon/Icon";
import { ListRow } from "../list-group/ListRow";

type ActionRowProps = {
  label: string;
  color?: ColorName;
  icon?: IconName;
  /** The part of a react-query mutation that the row uses. */
  action: { mutate: () => void; isPending: boolean; error: unknown };
};

/** A row that runs a network action, and shows its progress and its error in place. */
export function ActionRow({ label, color, icon, action }: ActionRowProps): ReactElement {
  const colors = useColors();
  const errorMessage = useErrorMessage(action.error);
  const trailing = action.isPending ? (
    <ActivityIndicator color={colors.primary} aria-hidden />
  ) : (
    icon && <Icon name={icon} size={20} color={color} />
  );
  return (
    <View style={errorMessage !== undefined && styles.failed}>
      <Touchable
        disabled={action.isPending}
        aria-busy={action.isPending}
        onPress={() => action.mutate()}
      >
        <ListRow label={label} color={color} trailing={trailing} />
      </Touchable>
      <ErrorText message={errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({ failed: { paddingBottom: Spacing.medium } });
