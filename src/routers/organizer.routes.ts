import type { StackRoute } from "./root-stack";

export const organizerRoutes: StackRoute[] = [];
