import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TrackId } from "../../domain/beginner/course";
import { findNextUnit } from "../../domain/beginner/courseProgress";
import { useTrackedUnits } from "../../hooks/useBeginnerCourse";
import { Button } from "../button/Button";
import { ListGroup } from "../list-group/ListGroup";
import { ScreenFooter } from "../screen/ScreenFooter";
import { ScrollContent } from "../screen/ScrollContent";
import { InvitationLink } from "./InvitationLink";
import { TrackCard } from "./TrackCard";
import { UnitRow } from "./UnitRow";
import { useUnitLinks } from "./useUnitLinks";

export function TrackDetail({ trackId }: { trackId: TrackId }): ReactElement {
  const { t } = useTranslation();
  const units = useTrackedUnits().filter((unit) => unit.trackId === trackId);
  const getUnitLink = useUnitLinks();
  const nextUnit = findNextUnit(units);
  const nextLink = nextUnit && getUnitLink(nextUnit);
  return (
    <>
      <ScrollContent>
        <TrackCard trackId={trackId} units={units} />
        <ListGroup>
          {units.map((unit) => {
            const { title, href } = getUnitLink(unit);
            return (
              <UnitRow
                key={unit.id}
                unit={unit}
                title={title}
                onPress={() => router.navigate(href)}
              />
            );
          })}
        </ListGroup>
        {trackId === "starter" && <InvitationLink />}
      </ScrollContent>
      {nextLink && (
        <ScreenFooter>
          <Button
            label={t("beginner.units.start", { unit: nextLink.title })}
            onPress={() => router.navigate(nextLink.href)}
          />
        </ScreenFooter>
      )}
    </>
  );
}
