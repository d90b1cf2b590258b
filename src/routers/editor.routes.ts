import type { StackRoute } from "./root-stack";

export const editorRoutes: StackRoute[] = [];
