import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type Sharing = {
  /** Opens the share sheet for the PNG file at `uri`. */
  shareImage: (uri: string) => Promise<void>;
  shareJson: (fileName: string, json: string) => Promise<void>;
};

export const sharing: Sharing = {
  shareImage: (uri) => shareAsync(uri, { mimeType: "image/png", UTI: "public.png" }),

  async shareJson(fileName, json) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(json);
    await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
  },
};
