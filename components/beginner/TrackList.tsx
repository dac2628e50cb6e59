import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TRACK_IDS } from "../../domain/beginner/course";
import { findNextUnit } from "../../domain/beginner/courseProgress";
import { useTrackedUnits } from "../../hooks/useBeginnerCourse";
import { Button } from "../button/Button";
import { ButtonRow } from "../button/ButtonRow";
import { ScrollContent } from "../screen/ScrollContent";
import { InvitationLink } from "./InvitationLink";
import { TrackCard } from "./TrackCard";
import { useUnitLinks } from "./useUnitLinks";

/** Every track is open. Only the course's next unit has a primary button. */
export function TrackList(): ReactElement {
  const { t } = useTranslation();
  const allUnits = useTrackedUnits();
  const getUnitLink = useUnitLinks();
  const recommendedUnit = findNextUnit(allUnits);
  return (
    <ScrollContent>
      {TRACK_IDS.map((trackId) => {
        const units = allUnits.filter((unit) => unit.trackId === trackId);
        const nextUnit = findNextUnit(units);
        const link = nextUnit && getUnitLink(nextUnit);
        return (
          <TrackCard key={trackId} trackId={trackId} units={units}>
            <ButtonRow>
              <Button
                variant="secondary"
                label={t("beginner.viewTrack")}
                onPress={() =>
                  router.navigate({ pathname: "/beginner/track/[id]", params: { id: trackId } })
                }
              />
              {link && (
                <Button
                  variant={nextUnit === recommendedUnit ? "primary" : "secondary"}
                  label={link.title}
                  onPress={() => router.navigate(link.href)}
                />
              )}
            </ButtonRow>
          </TrackCard>
        );
      })}
      <InvitationLink />
    </ScrollContent>
  );
}
