/** Usage: tsx scripts/check-bundles.ts <output directory of `expo export --source-maps`> */
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

const MAX_BYTECODE_BYTES = 7_000_000;
const PLATFORMS = ["ios", "android"] as const;
const ENTRY_POINT_SOURCE = "/src/index.ts";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\//;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, "utf8")) as Content;
}

function findViolations(bundlePath: string, byteCount: number): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source))
    .map((source) => `the bundle contains ${source}`);

  // Without this, a change in the format of source paths would silently disable the check above.
  if (!sources.includes(ENTRY_POINT_SOURCE)) {
    violations.push(`the source map does not list ${ENTRY_POINT_SOURCE}`);
  }
  if (byteCount > MAX_BYTECODE_BYTES) {
    violations.push(`the bytecode exceeds the limit of ${MAX_BYTECODE_BYTES} bytes`);
  }
  return violations;
}

const outputDirectory = process.argv[2] ?? "dist";
const { fileMetadata } = readJson<ExportMetadata>(path.join(outputDirectory, "metadata.json"));

for (const platform of PLATFORMS) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${byteCount} bytes of Hermes bytecode`);

  for (const violation of findViolations(bundlePath, byteCount)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
