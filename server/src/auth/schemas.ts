import { z } from "zod";

export const CODE_LENGTH = 6;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, { abort: true })
  .check(z.email());
export const codeSchema = z.string().regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));

/** The `email` claim of an identity token, which can be missing or empty. */
export const emailClaimSchema = emailSchema.nullable().catch(null);
