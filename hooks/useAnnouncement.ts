import { useEffect } from "react";

import { useServices } from "../contexts/ServicesContext";

/**
 * Announces `message` on mount and whenever it changes. `aria-live` cannot do this: iOS ignores it,
 * and so does Android on a Text or a layout-only View.
 */
export function useAnnouncement(message: string | undefined): void {
  const { screenReader } = useServices();
  useEffect(() => {
    if (message) {
      screenReader.announceMessage(message);
    }
  }, [screenReader, message]);
}
