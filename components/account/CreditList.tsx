import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../list-group/ListGroup";
import type { Credit } from "./credits";
import { LinkRow } from "./LinkRow";

export function CreditList({ credits }: { credits: Credit[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup>
      {credits.map(({ name, author, license, url, use }) => (
        <LinkRow
          key={name}
          label={name}
          detail={`${t(`account.sources.uses.${use}`)}\n${author} · ${license}`}
          url={url}
        />
      ))}
    </ListGroup>
  );
}
