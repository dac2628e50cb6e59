import { useMutation } from "@tanstack/react-query";
import type { ReactElement, RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { ErrorText } from "../form/ErrorText";
import { SuccessText } from "../form/SuccessText";
import { Icon } from "../icon/Icon";
import { ScreenFooter } from "../screen/ScreenFooter";

type Destination = "shareSheet" | "photoLibrary";

/** Captures the view at `cardRef`, and shares the image or saves it to the photo library. */
export function ScoreCardActions({ cardRef }: { cardRef: RefObject<View | null> }): ReactElement {
  const { t } = useTranslation();
  const { captureView, sharing, photoLibrary, openSystemSettings, errorReporter } = useServices();
  const imageExport = useMutation({
    mutationFn: async (destination: Destination) => {
      const uri = await captureView(cardRef);
      return destination === "shareSheet" ? sharing.shareImage(uri) : photoLibrary.saveImage(uri);
    },
    onError: (error) => errorReporter.reportError(error),
  });
  const errorMessage = useErrorMessage(imageExport.error);
  const pendingDestination = imageExport.isPending ? imageExport.variables : null;
  return (
    <ScreenFooter>
      <ErrorText isCentered message={errorMessage} />
      {imageExport.data === "saved" && <SuccessText isCentered message={t("exam.card.saved")} />}
      {imageExport.data === "denied" && (
        <>
          <ErrorText isCentered message={t("exam.card.denied")} />
          <Button
            variant="plain"
            label={t("reminders.openSettings")}
            onPress={() => void openSystemSettings().catch(errorReporter.reportError)}
          />
        </>
      )}
      <ButtonRow>
        <Button
          variant="surface"
          label={t("exam.card.save")}
          icon={<Icon name="download" size={20} color="foreground" />}
          isBusy={pendingDestination === "photoLibrary"}
          onPress={() => imageExport.mutate("photoLibrary")}
        />
        <Button
          label={t("exam.card.share")}
          icon={<Icon name="share" size={20} color="onPrimary" />}
          isBusy={pendingDestination === "shareSheet"}
          onPress={() => imageExport.mutate("shareSheet")}
        />
      </ButtonRow>
    </ScreenFooter>
  );
}
