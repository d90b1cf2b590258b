import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import type { LocalImage } from "@/shared/interfaces/image-processor";
import { useUserServices } from "@/shared/providers/user-services.provider";

/** Uploads an image now and resolves with its media key. A task's photo goes through the outbox. */
export function useUploadImage(
  onProgress?: (fraction: number) => void,
): UseMutationResult<string, Error, LocalImage> {
  const { media } = useUserServices();
  return useMutation({ mutationFn: (image) => media.uploadImage(image, onProgress) });
}
