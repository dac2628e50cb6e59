import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useColors } from "../../hooks/useColors";
import { ListRow } from "./ListRow";

type SwitchRowProps = {
  label: string;
  detail?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ label, detail, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      label={label}
      detail={detail}
      trailing={
        <Switch
          accessibilityLabel={label}
          value={isOn}
          onValueChange={onChange}
          thumbColor={colors.onBadge}
          trackColor={{ true: colors.primary, false: colors.outline }}
        />
      }
    />
  );
}
