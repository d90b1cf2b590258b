import type { StackRoute } from "./root-stack";

export const photosRoutes: StackRoute[] = [];
