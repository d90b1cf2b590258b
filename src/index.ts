import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./app";
import { createDeviceServices } from "./device/create-device-services";
import { parseApiUrl } from "./shared/domain/api-url";

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL as string | undefined);
const device = createDeviceServices(apiUrl);

registerRootComponent(() => createElement(App, { apiUrl, device }));
