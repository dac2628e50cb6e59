import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ThemedForestId } from "../../domain/content";
import { listGroupWordIds } from "../../domain/themed/groups";
import { useForestOutline } from "../../hooks/useForestOutline";
import { useIsVip } from "../../hooks/useLearnerData";
import { listForestPackIds } from "../../storage/content/packs";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { ForestView } from "../forest/ForestView";
import { ContentGate } from "../status/ContentGate";
import { Text } from "../text/Text";
import { ThemedTodayCard } from "./ThemedTodayCard";

type ThemedForestProps = { forestId: ThemedForestId };

function LockedForest({ forestId }: ThemedForestProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ForestView forestId={forestId} wordIds={[]}>
      <Card>
        <Text role="heading" variant="title">
          {t("vip.locked.title", { name: t(`forest.names.${forestId}`) })}
        </Text>
        <Text variant="subhead" color="foregroundMuted">
          {t("vip.locked.message")}
        </Text>
        <Button label={t("vip.locked.renew")} onPress={() => router.navigate("/membership")} />
        <Button
          variant="secondary"
          label={t("forest.switch")}
          onPress={() => router.navigate("/forests")}
        />
      </Card>
    </ForestView>
  );
}

export function ThemedForest({ forestId }: ThemedForestProps): ReactElement {
  const isVip = useIsVip();
  const { groups, requiredLevels } = useForestOutline(forestId);
  if (!isVip) {
    return <LockedForest forestId={forestId} />;
  }
  return (
    <ForestView
      key={forestId}
      forestId={forestId}
      wordIds={listGroupWordIds(groups)}
      groups={groups}
    >
      <ContentGate packIds={listForestPackIds(forestId, requiredLevels)} Frame={Card}>
        {groups.length > 0 && <ThemedTodayCard forestId={forestId} groups={groups} />}
      </ContentGate>
    </ForestView>
  );
}
