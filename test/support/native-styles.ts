import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common";
import { Platform } from "react-native";
import { cssToReactNativeRuntime } from "react-native-css-interop/css-to-rn";
import ts from "typescript";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const COMPONENT_DIRECTORY = path.join(ROOT_DIRECTORY, "src/components");
/** Matches `className`, `mergeClasses`, `ROW_CLASSES`, `fillClass` and the like. */
const CLASS_HOLDER_NAME = /class(name|es)?$/i;

export type NativeStyles = ReturnType<typeof cssToReactNativeRuntime>;

/** Compiles the app's Tailwind classes for the current platform, with the steps that Metro runs. */
export function compileNativeStyles(): NativeStyles {
  const css = execFileSync(
    process.execPath,
    [require.resolve("tailwindcss/lib/cli.js"), "--input", "src/global.css", "--no-autoprefixer"],
    { cwd: ROOT_DIRECTORY, env: { ...process.env, NATIVEWIND_OS: Platform.OS }, stdio: "pipe" },
  );
  return cssToReactNativeRuntime(css.toString(), {
    ...cssToReactNativeRuntimeOptions,
    inlineRem: 16,
  });
}

/** Returns the class lists that `node` can evaluate to, without those in its conditions. */
function getClassLists(node: ts.Node): string[] {
  if (ts.isStringLiteralLike(node) || ts.isTemplateLiteralToken(node)) return [node.text];
  if (ts.isConditionalExpression(node)) {
    return [node.whenTrue, node.whenFalse].flatMap(getClassLists);
  }
  if (ts.isBinaryExpression(node)) return getClassLists(node.right);
  if (ts.isPropertyAssignment(node)) {
    return node.name.getText() === "compoundVariants" ? [] : getClassLists(node.initializer);
  }
  if (ts.isElementAccessExpression(node)) return [];
  return node.getChildren().flatMap(getClassLists);
}

function findClassLists(node: ts.Node): string[] {
  const isNamed =
    ts.isJsxAttribute(node) || ts.isVariableDeclaration(node) || ts.isPropertyAssignment(node);
  const values: ts.Node[] = [];
  if (isNamed && node.initializer && CLASS_HOLDER_NAME.test(node.name.getText())) {
    values.push(node.initializer);
  }
  if (ts.isCallExpression(node) && node.expression.getText() === "mergeClasses") values.push(node);
  return [...values.flatMap(getClassLists), ...node.getChildren().flatMap(findClassLists)];
}

/** Lists each class that a component names, whether or not Tailwind knows it. */
export function listUsedClasses(): string[] {
  const classLists = readdirSync(COMPONENT_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap((fileName) => {
      const text = readFileSync(path.join(COMPONENT_DIRECTORY, fileName), "utf8");
      if (!/class/i.test(text)) return [];
      return findClassLists(ts.createSourceFile(fileName, text, ts.ScriptTarget.Latest, true));
    });
  return [...new Set(classLists.flatMap((classList) => classList.match(/\S+/g) ?? []))];
}
