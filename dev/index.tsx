import "../src/global.css";
import "./browser.css";

import { registerRootComponent } from "expo";
import { lazy, Suspense, type ReactElement } from "react";
import { Platform } from "react-native";

// Each root is imported lazily: native modules throw on import in a browser.
const Root = lazy(async () => {
  const { createRoot } =
    Platform.OS === "web" ? await import("./browser-root") : await import("./phone-root");
  return { default: await createRoot() };
});

function DevRoot(): ReactElement {
  return (
    <Suspense>
      <Root />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
