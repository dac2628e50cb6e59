import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { signInWithProvider } from "../../api/signIn";
import { useServices } from "../../contexts/ServicesContext";
import { useSession } from "../../contexts/SessionContext";
import { useColors } from "../../hooks/useColors";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { usePublicApi } from "../../hooks/usePublicApi";
import type { IdentityProvider } from "../../services/identityProviders";
import { BrandLogo } from "../art/BrandLogo";
import { Button } from "../button/Button";
import { ErrorText } from "../form/ErrorText";

export function ProviderButtons(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const api = usePublicApi();
  const { identityProviders } = useServices();
  const { startSession } = useSession();
  const signIn = useMutation({
    async mutationFn(provider: IdentityProvider) {
      const session = await signInWithProvider(api, provider);
      if (session) {
        await startSession(session);
      }
    },
  });
  const errorMessage = useErrorMessage(signIn.error);

  return (
    <>
      {identityProviders.map((provider) => (
        <Button
          key={provider.id}
          variant="surface"
          icon={<BrandLogo brand={provider.id} size={20} color={colors.foreground} />}
          label={t(`onboarding.continueWith.${provider.id}`)}
          isBusy={signIn.isPending && signIn.variables === provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <ErrorText message={errorMessage} isCentered />
    </>
  );
}
