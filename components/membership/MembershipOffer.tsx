import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { usePurchase } from "../../hooks/usePurchase";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { ErrorText } from "../form/ErrorText";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { LoadingState } from "../status/LoadingState";
import { MembershipCard } from "./MembershipCard";
import { PlanOptions } from "./PlanOptions";
import { PurchaseNotice } from "./PurchaseNotice";
import { RenewalTerms } from "./RenewalTerms";

export function MembershipOffer(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const plans = useQuery({ queryKey: ["billingPlans"], queryFn: billing.getPlans });
  const { outcome, activeRequestType, sendRequest } = usePurchase();
  const [selectedId, setSelectedId] = useState<string>();
  const plan = plans.data?.find(({ id }) => id === selectedId) ?? plans.data?.[0];
  return (
    <>
      <ScrollContent>
        <MembershipCard />
        {plans.data && (
          <PlanOptions plans={plans.data} selectedId={plan?.id} onSelect={setSelectedId} />
        )}
        {plans.isPending && <LoadingState />}
        {plans.isLoadingError && (
          <Card>
            <ErrorText message={t("vip.plans.unavailable")} isCentered />
            <Button
              variant="secondary"
              label={t("common.retry")}
              onPress={() => void plans.refetch()}
            />
          </Card>
        )}
        <View>
          <View style={styles.storeActions}>
            <Button
              variant="plain"
              label={t("vip.restore")}
              isBusy={activeRequestType === "restore"}
              onPress={() => sendRequest({ type: "restore" })}
            />
            <Button
              variant="plain"
              label={t("vip.manage")}
              onPress={() => void billing.openSubscriptionSettings()}
            />
          </View>
          <RenewalTerms />
        </View>
      </ScrollContent>
      <ScreenFooter>
        <PurchaseNotice outcome={outcome} />
        {outcome === "unverified" ? (
          <Button
            label={t("common.retry")}
            isBusy={activeRequestType === "verify"}
            onPress={() => sendRequest({ type: "verify" })}
          />
        ) : (
          plan && (
            <Button
              label={t(`vip.plans.${plan.period}.subscribe`, { price: plan.displayPrice })}
              isBusy={activeRequestType === "purchase"}
              onPress={() => sendRequest({ type: "purchase", planId: plan.id })}
            />
          )
        )}
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  storeActions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
