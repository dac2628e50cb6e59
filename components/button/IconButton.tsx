import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../constants/Colors";
import { MIN_TOUCH_SIZE } from "../../constants/Layout";
import { Icon, type IconName } from "../icon/Icon";
import { Touchable } from "./Touchable";

type IconButtonProps = { icon: IconName; label: string; onPress: () => void; color?: ColorName };

export function IconButton({ icon, label, onPress, color }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
