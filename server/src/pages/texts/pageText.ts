/**
 * The text of the pages in one locale. Strings are inserted into HTML unescaped, so they contain no
 * markup characters. Function parameters are HTML fragments that the caller has escaped.
 */
export interface PageText {
  /** The language's name in that language. */
  languageName: string;
  languageNavigationLabel: string;
  privacy: PrivacyText;
  terms: TermsText;
  deletion: DeletionText;
}

interface LabeledText {
  /** Includes the locale's trailing punctuation. */
  label: string;
  body: string;
}

interface Section<Body = string> {
  heading: string;
  body: Body;
}

interface ListSection<Key extends string, Item = string> {
  heading: string;
  items: Record<Key, Item>;
}

interface PrivacyText {
  title: string;
  introduction: (operatorName: string) => string;
  storedData: ListSection<
    "account" | "studies" | "membership" | "abusePrevention" | "crashReports",
    LabeledText
  >;
  permissions: Section;
  processors: Section;
  retention: Section;
  choices: Section<(deletionLink: string, contactLink: string) => string>;
  children: Section;
}

interface TermsText {
  title: string;
  introduction: (operatorName: string) => string;
  account: Section<(deletionLink: string) => string>;
  membership: ListSection<"scope" | "price" | "renewal" | "ownership" | "expiry">;
  content: Section;
  liability: Section;
  changes: Section<(contactLink: string) => string>;
}

export type DeletionError =
  | "invalidEmail"
  | "invalidCode"
  | "expiredCode"
  | "rateLimited"
  | "serverError";

interface DeletionText {
  title: string;
  /** The text of `deletionLink` within a sentence. */
  linkLabel: string;
  subscriptionNotice: string;
  emailForm: {
    introduction: string;
    label: string;
    submitLabel: string;
    alternatives: (operatorName: string, contactLink: string) => string;
  };
  codeForm: {
    title: string;
    introduction: (email: string) => string;
    label: string;
    submitLabel: string;
    resendLabel: string;
  };
  deleted: Section;
  notFound: Section<(contactLink: string) => string>;
  errors: Record<DeletionError, string>;
}
