import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { IconFrame } from "./IconFrame";

type BrandLogoProps = {
  brand: "apple" | "google";
  size: number;
  /** The fill of the Apple logo. The Google logo has fixed colors. */
  color: string;
};

/** Trademarks of Apple Inc. and Google LLC, for their sign-in buttons only. */
export function BrandLogo({ brand, size, color }: BrandLogoProps): ReactElement {
  return (
    <IconFrame size={size}>
      {brand === "apple" ? <AppleLogo color={color} /> : <GoogleLogo />}
    </IconFrame>
  );
}

function AppleLogo({ color }: { color: string }): ReactElement {
  return (
    <G fill={color}>
      <Path d="M24.3 13.8c-1.9 0-4.8-2.2-7.9-2.1c-4.1.1-7.8 2.4-9.9 6c-4.2 7.4-1.1 18.2 3 24.2c2 2.9 4.4 6.2 7.6 6.1c3-.1 4.2-2 7.9-2s4.7 2 7.9 1.9c3.3-.1 5.4-3 7.4-5.9c2.3-3.4 3.3-6.7 3.3-6.8c-.1 0-6.4-2.4-6.4-9.7c-.1-6.1 5-9 5.2-9.1c-2.9-4.2-7.2-4.7-8.8-4.8c-4-.3-7.4 2.2-9.3 2.2z" />
      <Path d="M31.1 7.7c1.7-2 2.8-4.9 2.5-7.7c-2.4.1-5.3 1.6-7.1 3.6c-1.6 1.8-2.9 4.7-2.5 7.4c2.7.2 5.4-1.3 7.1-3.3z" />
    </G>
  );
}

function GoogleLogo(): ReactElement {
  return (
    <>
      <Path
        fill="#EA4335"
        d="M24 9.5c3.54 0 6.71 1.22 9.21 3.6l6.85-6.85C35.9 2.38 30.47 0 24 0 14.62 0 6.51 5.38 2.56 13.22l7.98 6.19C12.43 13.72 17.74 9.5 24 9.5z"
      />
      <Path
        fill="#4285F4"
        d="M46.98 24.55c0-1.57-.15-3.09-.38-4.55H24v9.02h12.94c-.58 2.96-2.26 5.48-4.78 7.18l7.73 6c4.51-4.18 7.09-10.36 7.09-17.65z"
      />
      <Path
        fill="#FBBC05"
        d="M10.53 28.59c-.48-1.45-.76-2.99-.76-4.59s.27-3.14.76-4.59l-7.98-6.19C.92 16.46 0 20.12 0 24c0 3.88.92 7.54 2.56 10.78l7.97-6.19z"
      />
      <Path
        fill="#34A853"
        d="M24 48c6.48 0 11.93-2.13 15.89-5.81l-7.73-6c-2.15 1.45-4.92 2.3-8.16 2.3-6.26 0-11.57-4.22-13.47-9.91l-7.98 6.19C6.51 42.62 14.62 48 24 48z"
      />
    </>
  );
}
