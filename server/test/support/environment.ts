/** The variables that the production server requires. */
export const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://mebae:password@database.test/mebae",
  SECRET_KEY: "a-test-secret-of-at-least-32-characters",
  SMTP_URL: "smtps://mebae:password@smtp.test",
  MAIL_FROM: "Mebae <no-reply@example.com>",
  OPERATOR_NAME: "Example Operator",
  OPERATOR_EMAIL: "help@example.com",
};
