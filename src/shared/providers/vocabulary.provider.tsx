import { createContext, useContext } from "react";

import { DEFAULT_VOCABULARY, type Vocabulary } from "@/shared/domain/vocabulary";

const VocabularyContext = createContext(DEFAULT_VOCABULARY);

export const VocabularyProvider = VocabularyContext.Provider;

/** The words of the hunt or tour that the screen belongs to. Outside of one, a hunt's words. */
export function useVocabulary(): Vocabulary {
  return useContext(VocabularyContext);
}
