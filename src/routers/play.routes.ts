import type { StackRoute } from "./root-stack";

export const playRoutes: StackRoute[] = [];
