import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo } from "react-native";

import { Text } from "../text/Text";

type ErrorTextProps = { message: string | undefined; isCentered?: boolean };

/** Shows and announces `message`, if there is one. */
export function ErrorText({ message, isCentered }: ErrorTextProps): ReactElement | null {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? (
    <Text role="alert" variant="subhead" color="error" isCentered={isCentered}>
      {message}
    </Text>
  ) : null;
}
