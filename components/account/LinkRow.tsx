import type { ReactElement } from "react";
import { Linking } from "react-native";

import { Touchable } from "../button/Touchable";
import { Icon } from "../icon/Icon";
import { ListRow } from "../list-group/ListRow";

type LinkRowProps = { label: string; detail?: string; url: string | null };

/** A row that opens `url` in the browser, or a plain row when `url` is null. */
export function LinkRow({ url, ...texts }: LinkRowProps): ReactElement {
  if (url === null) {
    return <ListRow {...texts} />;
  }
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url)}>
      <ListRow {...texts} trailing={<Icon name="external" size={16} />} />
    </Touchable>
  );
}
