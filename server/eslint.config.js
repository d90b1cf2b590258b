import eslint from "@eslint/js";
import { defineConfig } from "eslint/config";
import typescriptEslint from "typescript-eslint";

/** Returns a configuration that forbids `layer` to import any of `patterns`. */
function restrictImports(layer, patterns) {
  return {
    files: [`src/${layer}/**`],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const SQL_MODULES = ["pg", "sql-template-tag"];

export default defineConfig(
  { ignores: ["dist", "media", "public/scripts"] },
  eslint.configs.recommended,
  {
    files: ["**/*.ts"],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  restrictImports("gateways", SQL_MODULES),
  restrictImports("usecases", [...SQL_MODULES, "**/gateways/**", "fastify"]),
  restrictImports("repositories", ["**/gateways/**", "**/usecases/**", "fastify"]),
  restrictImports("domain", [...SQL_MODULES, "../*", "fastify", "node:fs*"]),
);
