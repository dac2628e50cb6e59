import type { RefObject } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Returns the URI of a temporary PNG file of the view, at the screen's pixel density. */
export type CaptureView = (view: RefObject<View | null>) => Promise<string>;

export const captureView: CaptureView = async (view) => {
  const location = await captureRef(view, { format: "png", result: "tmpfile" });
  // iOS returns a path without a scheme, and the share sheet and the photo library need a URI.
  return location.startsWith("/") ? `file://${location}` : location;
};
