import type { ReactElement } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Text } from "../text/Text";

type SuccessTextProps = { message: string; isCentered?: boolean };

export function SuccessText({ message, isCentered }: SuccessTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="status" variant="subhead" color="primary" isCentered={isCentered}>
      {message}
    </Text>
  );
}
