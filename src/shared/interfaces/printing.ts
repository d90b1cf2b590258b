export interface Printing {
  /** Renders `html` to a PDF named `fileName` in the cache directory, and resolves with its URI. */
  createPdf: (html: string, fileName: string) => Promise<string>;
}
