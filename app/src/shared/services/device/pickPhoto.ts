import { launchImageLibrary } from 'react-native-image-picker';

interface PickedPhoto {
  /** Only for `formData.append(field, photo.file)`. */
  file: Blob;
  sizeBytes: number;
  previewUri: string;
}

export type PhotoResult =
  { status: 'picked'; photo: PickedPhoto } | { status: 'cancelled' | 'denied' | 'failed' };

// Small enough to upload on poor signal, and still more than the server keeps.
const LONGEST_SIDE_PX = 2048;

/** Lets the user choose one photo from the device's library. */
export async function pickPhoto(): Promise<PhotoResult> {
  const { didCancel, errorCode, assets } = await launchImageLibrary({
    mediaType: 'photo',
    // Turns HEIC, which the server cannot read, into JPEG.
    assetRepresentationMode: 'compatible',
    quality: 0.8,
    maxWidth: LONGEST_SIDE_PX,
    maxHeight: LONGEST_SIDE_PX,
  });
  if (didCancel) {
    return { status: 'cancelled' };
  }
  const { uri, type = 'image/jpeg', fileName = 'photo', fileSize } = assets?.[0] ?? {};
  if (!uri || !fileSize) {
    return { status: errorCode === 'permission' ? 'denied' : 'failed' };
  }
  // React Native's FormData takes this shape in place of a Blob. iOS misspells the JPEG type.
  const part = { uri, name: fileName, type: type.replace('image/jpg', 'image/jpeg') };
  return {
    status: 'picked',
    photo: { file: part as unknown as Blob, sizeBytes: fileSize, previewUri: uri },
  };
}
