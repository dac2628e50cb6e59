import { normalize, pipe, string, trim } from "valibot";

/** Accepts the full-width characters and stray spaces that East Asian keyboards produce. */
export const typedTextSchema = pipe(string(), normalize("NFKC"), trim());
