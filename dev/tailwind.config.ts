import type { Config } from "tailwindcss";

import rootConfig from "../tailwind.config";

export default { ...rootConfig, content: ["../src/**/*.tsx", "./**/*.tsx"] } satisfies Config;
