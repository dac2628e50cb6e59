// Sharing and saving both download the file.
import type { PhotoLibrary } from "../../services/photoLibrary";
import type { Sharing } from "../../services/sharing";

const IMAGE_FILE_NAME = "mebae.png";

function downloadFile(uri: string, fileName: string): void {
  Object.assign(document.createElement("a"), { href: uri, download: fileName }).click();
}

export const sharing: Sharing = {
  shareImage: async (uri) => downloadFile(uri, IMAGE_FILE_NAME),
  shareJson: async (fileName, json) =>
    downloadFile(URL.createObjectURL(new Blob([json])), fileName),
};

export const photoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if (!confirm("Allow adding to photos?")) {
      return "denied";
    }
    downloadFile(uri, IMAGE_FILE_NAME);
    return "saved";
  },
};
