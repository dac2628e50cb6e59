import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "../../components/button/Button";
import { Section } from "../../components/card/Section";
import { ListGroup } from "../../components/list-group/ListGroup";
import { ListRow } from "../../components/list-group/ListRow";
import { ScreenFrame } from "../../components/screen/ScreenFrame";
import { ScrollContent } from "../../components/screen/ScrollContent";
import { StackScreen } from "../../components/screen/StackScreen";
import { Text } from "../../components/text/Text";
import { Tile } from "../../components/tile/Tile";
import { Spacing } from "../../constants/Layout";
import { useLearner } from "../../contexts/LearnerContext";
import { useSession } from "../../contexts/SessionContext";
import { JLPT_LEVELS } from "../../domain/content";
import { useSettings } from "../../hooks/useSettings";
import { useSnapshot } from "../../hooks/useSnapshot";
import { useStudyPath } from "../../hooks/useStudyPath";

const TILE_SIZE = 50;

function LevelChoices({ footer }: { footer?: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const draft = useSnapshot(useLearner().store.diagnosisDraft);
  const startStudyPath = useStudyPath();
  return (
    <ScrollContent>
      <ListGroup>
        <ListRow
          leading={<Tile text="あ" size={TILE_SIZE} />}
          label={t("onboarding.level.beginner")}
          detail={t("onboarding.level.beginnerDetail")}
          onPress={() => startStudyPath("beginner")}
        />
      </ListGroup>
      <Section title={t("onboarding.level.examSection")} note={t("onboarding.level.examNote")}>
        <ListGroup>
          {JLPT_LEVELS.map((level) => (
            <ListRow
              key={level}
              leading={
                <Tile size={TILE_SIZE}>
                  <Text variant="headline" allowFontScaling={false}>
                    {level}
                  </Text>
                </Tile>
              }
              label={t(`onboarding.level.details.${level}`)}
              detail={
                draft?.targetLevel === level && draft.answers.length > 0
                  ? t("onboarding.level.resume")
                  : undefined
              }
              onPress={() => router.navigate({ pathname: "/diagnosis", params: { level } })}
            />
          ))}
        </ListGroup>
      </Section>
      {footer}
    </ScrollContent>
  );
}

export default function LevelScreen(): ReactElement {
  const { t } = useTranslation();
  const { settings } = useSettings();
  const { endSession } = useSession();
  const title = t("onboarding.level.title");
  if (settings.studyPath !== null) {
    return (
      <StackScreen title={title}>
        <LevelChoices />
      </StackScreen>
    );
  }
  return (
    <ScreenFrame
      header={
        <Text role="heading" variant="largeTitle" style={styles.title}>
          {title}
        </Text>
      }
    >
      <LevelChoices
        footer={
          <Button
            variant="plain"
            label={t("account.signOut")}
            onPress={() => endSession("signOut")}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ title: { padding: Spacing.screen } });
