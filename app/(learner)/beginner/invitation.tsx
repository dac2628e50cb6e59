import { Redirect, router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CompanionArt } from "../../../components/art/CompanionArt";
import { TreeArt } from "../../../components/art/TreeArt";
import { CourseGate } from "../../../components/beginner/CourseGate";
import { StackScreen } from "../../../components/screen/StackScreen";
import { MessageState } from "../../../components/status/MessageState";
import { useLearner } from "../../../contexts/LearnerContext";
import { findNextUnit } from "../../../domain/beginner/courseProgress";
import { closeScreen } from "../../../hooks/navigation";
import { useAppearance } from "../../../hooks/useAppearance";
import { useTrackedUnits } from "../../../hooks/useBeginnerCourse";
import { usePlan } from "../../../hooks/useLearnerData";

function Invitation(): ReactElement {
  const { t } = useTranslation();
  const { store } = useLearner();
  const { companionId, treeSpecies } = useAppearance();
  const variant = findNextUnit(useTrackedUnits()) ? "early" : "complete";

  function openPlanSetup(): void {
    store.diagnosisDraft.set({ targetLevel: "N5", isSkipped: true, answers: [] });
    router.navigate("/plan/new");
  }

  return (
    <MessageState
      art={
        <View style={styles.art}>
          <TreeArt size="grown" species={treeSpecies} width={170} />
          <CompanionArt companionId={companionId} mood="happy" width={100} />
        </View>
      }
      title={t(`beginner.invitation.${variant}.title`)}
      message={t(`beginner.invitation.${variant}.message`)}
      actions={[
        { label: t("beginner.invitation.accept"), onPress: openPlanSetup },
        { label: t("beginner.invitation.decline"), variant: "plain", onPress: closeScreen },
      ]}
    />
  );
}

export default function InvitationScreen(): ReactElement {
  // Read once: plan setup saves the plan while this screen is still mounted.
  const [existingPlan] = useState(usePlan());
  if (existingPlan) {
    return <Redirect href="/" />;
  }
  return (
    <StackScreen>
      <CourseGate>{() => <Invitation />}</CourseGate>
    </StackScreen>
  );
}

const styles = StyleSheet.create({ art: { flexDirection: "row", alignItems: "flex-end" } });
