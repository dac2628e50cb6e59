import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Animated, { FadeInDown } from "react-native-reanimated";

import { useServices } from "../../contexts/ServicesContext";
import { Button } from "../button/Button";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { MembershipCard } from "./MembershipCard";
import { RenewalTerms } from "./RenewalTerms";

export function ActiveMembership(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  return (
    <>
      <ScrollContent>
        <Animated.View entering={FadeInDown}>
          <MembershipCard />
        </Animated.View>
        <ListGroup>
          <ListRow
            label={t("vip.manage")}
            onPress={() => void billing.openSubscriptionSettings()}
          />
        </ListGroup>
        <RenewalTerms />
      </ScrollContent>
      <ScreenFooter>
        <Button label={t("vip.browse")} onPress={() => router.dismissTo("/forests")} />
      </ScreenFooter>
    </>
  );
}
