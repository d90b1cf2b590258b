import { useState } from "react";
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from "react-hook-form";

import { ApiError, NetworkError } from "@/shared/api/api-error";
import { getErrorCodeMessage, getErrorMessage } from "@/shared/api/error-messages";
import { useUploadImage } from "@/shared/api/media.queries";
import { useGallery } from "@/shared/hooks/use-system-picker";
import { useDevice } from "@/shared/providers/device.provider";

interface ImageFieldOptions<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  /** In lower case, as it appears in "Replace logo". */
  label: string;
  /** A logo is uploaded as PNG, and a photo as JPEG. */
  format: "logo" | "photo";
}

export interface ImageField {
  label: string;
  mediaKey: string | null;
  /** The uploaded fraction, or null while nothing uploads. */
  progress: number | null;
  errorMessage: string | null;
  isMenuOpen: boolean;
  /** Opens the gallery, or the menu if the field has an image. */
  editImage: () => void;
  pickImage: () => Promise<void>;
  removeImage: () => void;
  closeMenu: () => void;
}

/** A form field that uploads a gallery image at once and holds its media key. */
export function useImageField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  format,
}: ImageFieldOptions<Values, Output>): ImageField {
  const { imageProcessor } = useDevice();
  const { field } = useController({ control: form.control, name });
  const [progress, setProgress] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const uploadImage = useUploadImage(setProgress);
  const prepareImage = format === "logo" ? imageProcessor.prepareLogo : imageProcessor.preparePhoto;

  async function loadImage(getUri: () => Promise<string | null> | string | null): Promise<void> {
    setErrorMessage(null);
    try {
      const uri = await getUri();
      if (uri === null) return;
      setProgress(0);
      field.onChange(await uploadImage.mutateAsync(await prepareImage(uri)));
    } catch (error) {
      const isUploadError = error instanceof ApiError || error instanceof NetworkError;
      setErrorMessage(
        isUploadError ? getErrorMessage(error) : getErrorCodeMessage("invalid_image"),
      );
    } finally {
      setProgress(null);
    }
  }

  const openGallery = useGallery<Values>(name, (recoveredUri, recoveredValues) => {
    form.reset(recoveredValues, { keepDefaultValues: true, keepDirtyValues: false });
    void loadImage(() => recoveredUri);
  });
  const pickImage = (): Promise<void> => loadImage(() => openGallery(form.getValues()));

  function editImage(): void {
    if (progress !== null) return;
    if (field.value) setIsMenuOpen(true);
    else void pickImage();
  }

  return {
    label,
    mediaKey: field.value,
    progress,
    errorMessage,
    isMenuOpen,
    editImage,
    pickImage,
    removeImage: () => field.onChange(null),
    closeMenu: () => setIsMenuOpen(false),
  };
}

/** `Add logo` or `Change logo` */
export function getImageActionLabel({ mediaKey, label }: ImageField): string {
  return `${mediaKey ? "Change" : "Add"} ${label}`;
}
