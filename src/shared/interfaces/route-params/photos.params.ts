export type PhotosParams = Record<never, never>;
