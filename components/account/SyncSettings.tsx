import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useLearner } from "../../contexts/LearnerContext";
import { MINUTE_MS } from "../../domain/time/duration";
import { useFormatters } from "../../hooks/useFormatters";
import { useNow } from "../../hooks/useNow";
import { useSnapshot } from "../../hooks/useSnapshot";
import { Section } from "../card/Section";
import { Icon } from "../icon/Icon";
import { ListGroup } from "../list-group/ListGroup";
import { ListRow } from "../list-group/ListRow";
import { ActionRow } from "./ActionRow";

export function SyncSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { store, scheduler } = useLearner();
  const outbox = useSnapshot(store.outbox);
  const { lastSyncedAt } = useSnapshot(store.serverState);
  const isPending = useSnapshot(scheduler.isSyncing);
  const error = useSnapshot(scheduler.lastError);
  const now = useNow();

  const unsyncedCount = [...outbox.values()].filter((event) => event.revision === null).length;
  const elapsedMs = now - (lastSyncedAt ?? now);
  return (
    <Section title={t("account.sync.title")}>
      <ListGroup>
        <ListRow
          label={
            unsyncedCount > 0
              ? t("account.sync.unsynced", { count: unsyncedCount })
              : t("account.sync.upToDate")
          }
          detail={
            elapsedMs < MINUTE_MS
              ? t("account.sync.justNow")
              : t("account.sync.lastSync", { duration: formatDuration(elapsedMs) })
          }
          trailing={
            unsyncedCount > 0 ? (
              <Icon name="clock" size={20} color="accent" />
            ) : (
              <Icon name="check" size={20} color="primary" />
            )
          }
        />
        <ActionRow
          label={t("account.sync.syncNow")}
          color="primary"
          icon="replay"
          action={{ mutate: () => void scheduler.syncNow(), isPending, error }}
        />
      </ListGroup>
    </Section>
  );
}
