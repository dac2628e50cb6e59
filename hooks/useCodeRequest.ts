import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useLocale } from "../contexts/LocaleContext";
import { usePublicApi } from "./usePublicApi";

/** Asks the server to mail a sign-in code, in the interface locale, to an address. */
export function useCodeRequest(): UseMutationResult<unknown, Error, string> {
  const api = usePublicApi();
  const { locale } = useLocale();
  return useMutation({
    mutationFn: (email: string) => api.POST("/auth/email/code", { body: { email, locale } }),
  });
}
