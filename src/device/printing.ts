import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import { selectPaperSize } from "@/shared/domain/paper-size";
import type { Printing } from "@/shared/interfaces/printing";

export const printing: Printing = {
  async createPdf(html, fileName) {
    const paperSize = selectPaperSize(new Intl.DateTimeFormat().resolvedOptions().locale);
    // Android would otherwise apply the system's font scale to the page.
    const { uri } = await printToFileAsync({ html, ...paperSize, textZoom: 100 });
    // expo-print chooses a random file name, which the share sheet would show.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
