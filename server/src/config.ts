import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";

import { z } from "zod";

import { type Environment, getAudioDirectory } from "./environment.ts";
import { DEFAULT_RATE_LIMITS } from "./rateLimits/limits.ts";

const textSchema = z.string().trim().min(1);

function createListSchema<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return textSchema.transform((list) => list.split(/\s*,\s*/)).pipe(z.array(itemSchema));
}

function createFileSchema<Content>(
  description: string,
  parseFile: (bytes: Buffer) => Content
): z.ZodType<Content, string> {
  return textSchema.transform((filePath, context) => {
    try {
      return parseFile(readFileSync(filePath));
    } catch {
      context.addIssue(`Cannot read ${description} from ${filePath}`);
      return z.NEVER;
    }
  });
}

const privateKeyFileSchema = createFileSchema("a PEM private key", createPrivateKey);
const certificateFileSchema = createFileSchema(
  "a certificate",
  (bytes) => new X509Certificate(bytes).raw
);
const serviceAccountFileSchema = createFileSchema("a service account key", (bytes) =>
  z
    .object({ client_email: z.string(), private_key: z.string() })
    .parse(JSON.parse(bytes.toString()))
);

/** Validates the whole group once any of its variables is set. Otherwise the group is undefined. */
function createGroupSchema<Shape extends z.ZodRawShape, Group>(
  shape: Shape,
  convertVariables: (variables: z.output<z.ZodObject<Shape>>) => Group
): z.ZodType<Group | undefined> {
  return z.preprocess(
    (environment: Environment) =>
      Object.keys(shape).some((name) => environment[name]) ? environment : undefined,
    z.object(shape).transform(convertVariables).optional()
  );
}

const databaseSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const configSchema = z.object({
  variables: databaseSchema.extend({
    SECRET_KEY: textSchema.min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: textSchema.includes("@"),
    OPERATOR_NAME: textSchema,
    OPERATOR_EMAIL: z.email(),
    HOST: textSchema.default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
    TRUSTED_PROXIES: createListSchema(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])], {
        error: "Expected an IP address, a CIDR subnet, loopback or uniquelocal",
      })
    ).default([]),
    SIGN_IN_REQUESTS_PER_IP: z.coerce
      .number()
      .int()
      .min(1)
      .default(DEFAULT_RATE_LIMITS.signInPerIp.requestCount),
    LOG_LEVEL: z.enum(["info", "warn", "error", "silent"]).default("info"),
    GOOGLE_SIGN_IN_CLIENT_IDS: createListSchema(textSchema).optional(),
  }),
  appleSignIn: createGroupSchema(
    {
      APPLE_SIGN_IN_CLIENT_ID: textSchema,
      APPLE_SIGN_IN_TEAM_ID: textSchema,
      APPLE_SIGN_IN_KEY_ID: textSchema,
      APPLE_SIGN_IN_KEY_FILE: privateKeyFileSchema,
    },
    (variables) => ({
      clientId: variables.APPLE_SIGN_IN_CLIENT_ID,
      teamId: variables.APPLE_SIGN_IN_TEAM_ID,
      keyId: variables.APPLE_SIGN_IN_KEY_ID,
      privateKey: variables.APPLE_SIGN_IN_KEY_FILE,
    })
  ),
  appStore: createGroupSchema(
    {
      APP_STORE_BUNDLE_ID: textSchema,
      APP_STORE_APP_ID: textSchema.regex(/^\d+$/).transform(Number),
      APP_STORE_ISSUER_ID: textSchema,
      APP_STORE_KEY_ID: textSchema,
      APP_STORE_KEY_FILE: privateKeyFileSchema,
      APP_STORE_ROOT_CERTIFICATE_FILES: createListSchema(certificateFileSchema),
    },
    (variables) => ({
      bundleId: variables.APP_STORE_BUNDLE_ID,
      appId: variables.APP_STORE_APP_ID,
      issuerId: variables.APP_STORE_ISSUER_ID,
      keyId: variables.APP_STORE_KEY_ID,
      privateKey: variables.APP_STORE_KEY_FILE,
      rootCertificates: variables.APP_STORE_ROOT_CERTIFICATE_FILES,
    })
  ),
  googlePlay: createGroupSchema(
    {
      GOOGLE_PLAY_PACKAGE_NAME: textSchema,
      GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
    },
    (variables) => ({
      packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
      serviceAccount: variables.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
    })
  ),
});

export type Config = z.infer<typeof configSchema> & { audioDirectory: string };

/** Throws one error that names every invalid variable and quotes no secret. */
function parseVariables<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, {
    error: (issue) => (issue.input === undefined ? "Required" : undefined),
  });
  if (result.success) {
    return result.data;
  }
  const lines = result.error.issues.map(
    ({ path, message }) => `  ${path.findLast((key) => typeof key === "string")}: ${message}`
  );
  throw new Error(["Invalid configuration (see .env.example):", ...lines].join("\n"));
}

export function parseConfig(environment: Environment): Config {
  const groups = Object.fromEntries(
    Object.keys(configSchema.shape).map((group) => [group, environment])
  );
  return {
    ...parseVariables(configSchema, groups),
    audioDirectory: getAudioDirectory(environment),
  };
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseVariables(databaseSchema, environment).DATABASE_URL;
}
