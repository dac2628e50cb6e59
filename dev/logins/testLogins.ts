import { createApiClient, readBody, type ApiClient } from "../../api/client";
import { signInWithProvider } from "../../api/signIn";
import type { JlptLevel } from "../../domain/content";
import { resolveLocale } from "../../domain/locale";
import type { Services } from "../../services/Services";
import { loadLocale, saveSession } from "../../storage/deviceState";
import { openLearnerStore } from "../../storage/learner/openLearnerStore";
import { synchronizeStore } from "../../sync/synchronize";
import { clearFakeTransactions, createFakeTransaction } from "../billing/fakeBilling";
import { createFakeIdentityProvider } from "../fakeIdentityProvider";
import { createMemoryStorage } from "../memoryStorage";
import { createSeededRandom } from "../seededRandom";
import { populateLearner, type LearnerProfile } from "./populateLearner";
import { LARGE_PROFILE, N4_PROFILE } from "./profiles";

export type TestLogin = { label: string; profile?: LearnerProfile; isVip?: boolean };

export const TEST_LOGINS: TestLogin[] = [
  { label: "New" },
  { label: "N4, day 45", profile: N4_PROFILE },
  { label: "Two weeks away", profile: { ...N4_PROFILE, missedDayCount: 14 } },
  { label: "Two years", profile: LARGE_PROFILE },
  { label: "VIP", profile: N4_PROFILE, isVip: true },
];

async function fetchWordIds(api: ApiClient, level: JlptLevel, offset = 0): Promise<string[]> {
  const { words, nextOffset } = await readBody(
    api.GET("/words", { params: { query: { level, offset } } })
  );
  const laterIds = nextOffset === null ? [] : await fetchWordIds(api, level, nextOffset);
  return [...words.map((word) => word.id), ...laterIds];
}

/** Creates a fresh account, uploads the login's history through the real API and stores the session. */
export async function startTestSession(
  services: Services,
  { profile, isVip }: TestLogin
): Promise<void> {
  const { apiBaseUrl, network, createId } = services;
  const clientOptions = { baseUrl: apiBaseUrl, fetch: network.fetch };
  const provider = createFakeIdentityProvider(
    apiBaseUrl,
    "google",
    `learner-${createId().slice(0, 8)}@example.com`
  );
  const session = await signInWithProvider(createApiClient(clientOptions), provider);
  if (!session) {
    throw new Error("The fake identity provider returned no credential");
  }

  const api = createApiClient({ ...clientOptions, token: session.token });
  if (profile) {
    const wordIds = (
      await Promise.all(profile.levels.map((level) => fetchWordIds(api, level)))
    ).flat();
    const locale =
      (await loadLocale(services.keyValueStorage)) ?? resolveLocale(services.listLanguageTags());
    const store = await openLearnerStore(createMemoryStorage(), session.user.id, () => Date.now());
    populateLearner(store, profile, { wordIds, locale, createId, random: createSeededRandom(1) });
    await synchronizeStore(store, api);
  }
  await clearFakeTransactions(services.keyValueStorage);
  if (isVip) {
    const { receipt } = createFakeTransaction("mebae.vip.yearly", session.user.id);
    await api.POST("/billing/verify", { body: { store: "apple", receipt } });
  }
  await saveSession(services.secureStorage, session);
}
