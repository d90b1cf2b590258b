/** In points, at 72 per inch. */
interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };
const LETTER: PaperSize = { width: 612, height: 792 };

/** The regions for which Unicode CLDR lists US Letter. */
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

/** `locale` is a BCP 47 tag, such as `en-US`. */
export function selectPaperSize(locale: string): PaperSize {
  return locale.split("-").some((subtag) => LETTER_REGIONS.includes(subtag)) ? LETTER : A4;
}
