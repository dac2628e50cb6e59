import { router, type Href } from "expo-router";

import { ROUND_SIZES, type Activity } from "../domain/studySession";

/** The study screen works through `wordIds` in rounds. */
export function getStudyHref({ kind, wordIds, forestId }: Activity): Href {
  return {
    pathname: "/study",
    params: { kind, ids: wordIds.join(","), ...(forestId && { forestId }) },
  };
}

/** One round of today's work. Its summary offers whatever is next by then. */
export function getDailyStudyHref({ kind, wordIds }: Activity): Href {
  return {
    pathname: "/study",
    params: { kind, ids: wordIds.slice(0, ROUND_SIZES[kind]).join(","), source: "daily" },
  };
}

/** One round of the beginner course: the unit `unitId`, or due reviews without one. */
export function getCourseStudyHref({ kind, wordIds, drill }: Activity, unitId?: string): Href {
  const ids = wordIds.slice(0, ROUND_SIZES[kind]).join(",");
  return {
    pathname: "/study",
    params: { kind, ids, source: "course", ...(drill && { drill }), ...(unitId && { unitId }) },
  };
}

export function openKanaCard(itemId: string): void {
  router.navigate({ pathname: "/beginner/kana/[id]", params: { id: itemId } });
}

export function openScoreCard(mockTestId: string): void {
  router.navigate({ pathname: "/score-card/[id]", params: { id: mockTestId } });
}

/** Goes back, or to `fallbackHref` when a link opened this screen directly. */
export function closeScreenWithFallback(fallbackHref: Href): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace(fallbackHref);
  }
}

export function closeScreen(): void {
  closeScreenWithFallback("/");
}

/** Clears the stack, so that the back button does not lead into a finished flow. */
export function returnToForest(): void {
  if (router.canDismiss()) {
    router.dismissAll();
  }
  router.replace("/");
}
