import { Asset, requestPermissionsAsync } from "expo-media-library";

export type PhotoLibrary = { saveImage: (uri: string) => Promise<"saved" | "denied"> };

const WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    const permission = await requestPermissionsAsync(WRITE_ONLY);
    if (!permission.granted) {
      return "denied";
    }
    await Asset.create(uri);
    return "saved";
  },
};
