export type EditorParams = {
  /** Without `huntId`, the editor creates a hunt. */
  HuntEditor: { huntId?: string } | undefined;
};
