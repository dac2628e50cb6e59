import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { JLPT_LEVELS } from "../../domain/content";
import { useContentIndex } from "../../hooks/useContentQuery";
import { Text } from "../text/Text";

/** Names the JLPT levels that are not cached, if there are any. */
export function MissingLevelsNote(): ReactElement | null {
  const { t } = useTranslation();
  const { data: index } = useContentIndex();
  const missingLevels = JLPT_LEVELS.filter((level) => !index?.packs.has(`words:${level}`));
  return missingLevels.length === 0 ? null : (
    <Text variant="footnote" color="accent">
      {t("words.missingLevels", { levels: missingLevels.join(", ") })}
    </Text>
  );
}
