export const HELP = `Usage: warehouse-stock [command]

  start          Serve the app and its API. This is the default.
  backup FILE    Write the whole warehouse to a new file. The server may be running.
  restore FILE   Load a backup into an empty database, SQLite or PostgreSQL.
  check          Replay the Movements against the packs. Exits with 1 on a mismatch.

Settings are environment variables:

  PORT           8080
  HOST           127.0.0.1. Use 0.0.0.0 to let phones in.
  DATA_DIR       ./data, the folder of the SQLite file
  DATABASE_URL   postgres://..., to use PostgreSQL instead
  ADMIN_EMAIL    admin@example.com, the administrator made at the first start
  SMTP_URL       smtp://... or smtps://... Without it, sign-in codes are printed here.
  MAIL_FROM      The sender of sign-in mail. ADMIN_EMAIL if left out.
  PUBLIC_URL     The address that users reach the server at, for links and phones
  TRUST_PROXY    Addresses of reverse proxies, separated by commas
  LOG_LEVEL      warn. Use info to log each request.
  WEB_DIR        A browser build to serve in place of the one that is included`;
