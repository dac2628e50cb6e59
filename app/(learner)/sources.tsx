import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CreditList } from "../../components/account/CreditList";
import { CONTENT_LICENSE, DATA_CREDITS, FONT_CREDITS } from "../../components/account/credits";
import { LinkRow } from "../../components/account/LinkRow";
import { RecordingCredits } from "../../components/account/RecordingCredits";
import { Section } from "../../components/card/Section";
import { ListGroup } from "../../components/list-group/ListGroup";
import { ListRow } from "../../components/list-group/ListRow";
import { ScrollContent } from "../../components/screen/ScrollContent";
import { StackScreen } from "../../components/screen/StackScreen";

export default function SourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t("account.sources.title")}>
      <ScrollContent>
        <Section title={t("account.sources.content")}>
          <ListGroup>
            <ListRow
              label={t("account.sources.modelWritten")}
              detail={t("account.sources.modelWrittenDetail")}
            />
            <ListRow
              label={t("account.sources.unofficial")}
              detail={t("account.sources.unofficialDetail")}
            />
            <LinkRow
              label={t("account.sources.license")}
              detail={`Mebae · ${CONTENT_LICENSE.name}`}
              url={CONTENT_LICENSE.url}
            />
          </ListGroup>
        </Section>
        <Section title={t("account.sources.recordings")} note={t("account.sources.synthesis")}>
          <RecordingCredits />
        </Section>
        <Section title={t("account.sources.data")}>
          <CreditList credits={DATA_CREDITS} />
        </Section>
        <Section title={t("account.sources.fonts")}>
          <CreditList credits={FONT_CREDITS} />
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
