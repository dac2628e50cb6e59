import type { ReactElement } from "react";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Text } from "../text/Text";

type ErrorTextProps = { message: string | undefined; isCentered?: boolean };

/** Shows and announces `message`, if there is one. */
export function ErrorText({ message, isCentered }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="subhead" color="error" isCentered={isCentered}>
      {message}
    </Text>
  ) : null;
}
