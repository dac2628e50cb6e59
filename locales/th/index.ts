import account from "./account.json";
import beginner from "./beginner.json";
import common from "./common.json";
import exam from "./exam.json";
import forest from "./forest.json";
import games from "./games.json";
import onboarding from "./onboarding.json";
import plan from "./plan.json";
import reminders from "./reminders.json";
import rewards from "./rewards.json";
import settings from "./settings.json";
import stats from "./stats.json";
import study from "./study.json";
import vip from "./vip.json";
import words from "./words.json";

export default {
  account,
  beginner,
  common,
  exam,
  forest,
  games,
  onboarding,
  plan,
  reminders,
  rewards,
  settings,
  stats,
  study,
  vip,
  words,
};
