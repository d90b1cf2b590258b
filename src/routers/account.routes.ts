import type { StackRoute } from "./root-stack";

export const accountRoutes: StackRoute[] = [];
