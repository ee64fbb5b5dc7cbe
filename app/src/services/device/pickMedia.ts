import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import type { LocalFile, PickMediaRequest, PickMediaResult } from './deviceServices';

/** The picker compresses only when the quality is below 1. */
const IMAGE_QUALITY = 0.7;

function toLocalFile(asset: ImagePicker.ImagePickerAsset): LocalFile {
  // The presigned upload is bound to the exact size, and the asset's `fileSize` can describe the uncompressed original.
  const file = new File(asset.uri);
  return { uri: asset.uri, contentType: file.type || (asset.mimeType ?? ''), sizeBytes: file.size };
}

export async function pickMedia({ source, mediaType, maxCount }: PickMediaRequest): Promise<PickMediaResult> {
  const isCamera = source === 'camera';
  const permission = await (isCamera
    ? ImagePicker.requestCameraPermissionsAsync()
    : ImagePicker.requestMediaLibraryPermissionsAsync());
  if (!permission.granted) return { status: 'permissionDenied' };

  const options: ImagePicker.ImagePickerOptions = {
    mediaTypes: mediaType === 'image' ? 'images' : 'videos',
    quality: IMAGE_QUALITY,
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // Converts HEIC, which buyers' browsers may not show, to JPEG.
    preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    // The default preset ignores that mode and copies the iPhone's original HEVC video.
    videoExportPreset: ImagePicker.VideoExportPreset.H264_1920x1080,
  };
  const result = await (isCamera
    ? ImagePicker.launchCameraAsync(options)
    : ImagePicker.launchImageLibraryAsync(options));
  return { status: 'picked', files: (result.assets ?? []).map(toLocalFile) };
}
