import { config as loadEnvironmentFile } from "dotenv";
import { type Static, Type } from "typebox";
import { Value } from "typebox/value";

import type { OperatorLinks, StoreLinks } from "./domain/operator-links.js";

/** A failure at start-up that one line explains to the operator. */
export class StartupError extends Error {}

const HttpsUrl = Type.String({ format: "uri", pattern: "^https://." });

const Environment = Type.Object({
  DATABASE_URL: Type.String({ pattern: "^postgres(ql)?://" }),
  DATABASE_POOL_SIZE: Type.Integer({ minimum: 2, maximum: 500, default: 10 }),
  HOST: Type.String({ minLength: 1, default: "127.0.0.1" }),
  PORT: Type.Integer({ minimum: 0, maximum: 65_535, default: 3000 }),
  PUBLIC_URL: Type.Optional(Type.String({ format: "uri", pattern: "^https?://[^/?#@]+/?$" })),
  MEDIA_DIRECTORY: Type.String({ minLength: 1, default: "media" }),
  S3_BUCKET: Type.Optional(Type.String({ minLength: 1 })),
  S3_ENDPOINT: Type.Optional(Type.String({ format: "uri", pattern: "^https?://." })),
  S3_REGION: Type.String({ minLength: 1, default: "us-east-1" }),
  S3_ACCESS_KEY_ID: Type.Optional(Type.String()),
  S3_SECRET_ACCESS_KEY: Type.Optional(Type.String()),
  METRICS_HOST: Type.String({ minLength: 1, default: "127.0.0.1" }),
  METRICS_PORT: Type.Optional(Type.Integer({ minimum: 0, maximum: 65_535 })),
  MAX_EVENT_LOOP_DELAY_MS: Type.Integer({ minimum: 0, default: 1000 }),
  CORS_ORIGINS: Type.String({ default: "" }),
  TRUSTED_PROXIES: Type.String({ default: "" }),
  LOG_LEVEL: Type.Enum(["silent", "error", "warn", "info", "debug"], { default: "info" }),
  APP_STORE_URL: Type.Optional(HttpsUrl),
  PLAY_STORE_URL: Type.Optional(HttpsUrl),
  TERMS_URL: Type.Optional(HttpsUrl),
  PRIVACY_URL: Type.Optional(HttpsUrl),
  CONTACT_URL: Type.Optional(Type.String({ format: "uri", pattern: "^(https://|mailto:)." })),
});

export interface S3Config {
  bucket: string;
  /** Undefined for Amazon S3. */
  endpoint: string | undefined;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  publicOrigin: string | undefined;
  mediaDirectory: string;
  /** Replaces `mediaDirectory` when set. */
  s3: S3Config | undefined;
  metricsHost: string;
  metricsPort: number | undefined;
  maxEventLoopDelayMs: number;
  corsOrigins: string[];
  trustedProxies: string[];
  logLevel: string;
  operatorLinks: OperatorLinks;
  storeLinks: StoreLinks;
}

function splitList(text: string): string[] {
  return text
    .split(",")
    .map((item) => item.trim())
    .filter(Boolean);
}

function parseS3Config(environment: Static<typeof Environment>): S3Config | undefined {
  const { S3_BUCKET: bucket, S3_ENDPOINT: endpoint, S3_REGION: region } = environment;
  const { S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = environment;
  if (!bucket) return undefined;
  if (!accessKeyId || !secretAccessKey) {
    throw new StartupError("S3_BUCKET needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY");
  }
  return { bucket, endpoint, region, accessKeyId, secretAccessKey };
}

export function parseConfig(variables: NodeJS.ProcessEnv): Config {
  if (!variables.DATABASE_URL) {
    throw new StartupError(
      "DATABASE_URL is not set. Set it to your PostgreSQL address, such as postgres://USER:PASSWORD@HOST:5432/waypost",
    );
  }
  const environment = Value.Convert(Environment, Value.Default(Environment, { ...variables }));
  if (!Value.Check(Environment, environment)) {
    const [error] = Value.Errors(Environment, environment);
    throw new StartupError(`${error?.instancePath.slice(1) ?? ""} ${error?.message ?? ""}`);
  }
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    host: environment.HOST,
    port: environment.PORT,
    publicOrigin: environment.PUBLIC_URL?.replace(/\/$/, ""),
    mediaDirectory: environment.MEDIA_DIRECTORY,
    s3: parseS3Config(environment),
    metricsHost: environment.METRICS_HOST,
    metricsPort: environment.METRICS_PORT,
    maxEventLoopDelayMs: environment.MAX_EVENT_LOOP_DELAY_MS,
    corsOrigins: splitList(environment.CORS_ORIGINS),
    trustedProxies: splitList(environment.TRUSTED_PROXIES),
    logLevel: environment.LOG_LEVEL,
    operatorLinks: {
      termsUrl: environment.TERMS_URL ?? null,
      privacyUrl: environment.PRIVACY_URL ?? null,
      contactUrl: environment.CONTACT_URL ?? null,
    },
    storeLinks: {
      appStoreUrl: environment.APP_STORE_URL ?? null,
      playStoreUrl: environment.PLAY_STORE_URL ?? null,
    },
  };
}

/** Reads the environment, with `.env` in the working directory as the fallback. */
export function loadConfig(): Config {
  loadEnvironmentFile({ quiet: true });
  return parseConfig(process.env);
}
