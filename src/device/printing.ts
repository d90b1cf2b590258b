import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { Printing } from "@/shared/interfaces/printing";

export const printing: Printing = {
  async createPdf(html, fileName) {
    // expo-print chooses a random file name, which the share sheet would show.
    const { uri } = await printToFileAsync({ html });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
