import { router } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isJlptLevel, isThemedForestId } from "../../domain/content";
import { useContentIndex } from "../../hooks/useContentQuery";
import type { WordFilter } from "../../hooks/useWordBrowser";
import type { PackId } from "../../storage/content/packs";
import { useTabBarInset } from "../screen/TabScreen";
import { ContentGate } from "../status/ContentGate";
import { MessageState } from "../status/MessageState";

function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useTabBarInset();
  return <View style={{ flex: 1, paddingBottom }}>{children}</View>;
}

function listRequiredPackIds(filter: WordFilter): PackId[] {
  if (isJlptLevel(filter)) {
    return [`words:${filter}`];
  }
  return filter === "beginner" ? ["forest:beginner"] : [];
}

type FilterGateProps = { filter: WordFilter; children: ReactNode };

/** Renders `children` once the pack of `filter` is cached. Themed forests download on request only. */
export function FilterGate({ filter, children }: FilterGateProps): ReactElement {
  const { t } = useTranslation();
  const { data: index } = useContentIndex();
  if (isThemedForestId(filter) && !index?.packs.has(`forest:${filter}`)) {
    return (
      <TabFrame>
        <MessageState
          title={t("common.content.missingTitle")}
          message={t("words.missingForest")}
          actions={[{ label: t("words.showForests"), onPress: () => router.navigate("/forests") }]}
        />
      </TabFrame>
    );
  }
  return (
    <ContentGate packIds={listRequiredPackIds(filter)} Frame={TabFrame}>
      {children}
    </ContentGate>
  );
}
