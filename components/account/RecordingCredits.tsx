import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { readBody } from "../../api/client";
import { useLearner } from "../../contexts/LearnerContext";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useSnapshot } from "../../hooks/useSnapshot";
import { Button } from "../button/Button";
import { Card } from "../card/Card";
import { ListGroup } from "../list-group/ListGroup";
import { LoadingState } from "../status/LoadingState";
import { Text } from "../text/Text";
import { LinkRow } from "./LinkRow";

/** The operator imports the recordings, so only the server has their credits. */
export function RecordingCredits(): ReactElement {
  const { t } = useTranslation();
  const learner = useLearner();
  const isOffline = useSnapshot(learner.isOffline);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["sources"],
    queryFn: () => readBody(learner.api.GET("/sources")),
    // Enabling the query again loads the credits when the connection returns.
    enabled: !isOffline,
  });
  const errorMessage = useErrorMessage(error);

  if (!data) {
    const message = isOffline ? t("account.sources.offline") : errorMessage;
    return message ? (
      <Card>
        <Text variant="subhead">{message}</Text>
        <Button
          variant="secondary"
          label={t("common.retry")}
          isBusy={isFetching}
          onPress={() => void refetch()}
        />
      </Card>
    ) : (
      <Card>
        <LoadingState />
      </Card>
    );
  }
  if (data.recordings.length === 0) {
    return (
      <Card>
        <Text variant="subhead">{t("account.sources.noRecordings")}</Text>
      </Card>
    );
  }
  return (
    <ListGroup>
      {data.recordings.map(({ credit, license, url, recordingCount }) => (
        <LinkRow
          key={`${credit}:${license}:${url}`}
          label={credit}
          detail={`${t("account.sources.recordingCount", { count: recordingCount })} · ${license}`}
          url={url}
        />
      ))}
    </ListGroup>
  );
}
