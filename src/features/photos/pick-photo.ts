import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

// The server reduces an upload to this size anyway.
const MAX_SIDE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/**
 * Resolves to the cache URI of a JPEG, or to null if the member cancels. The picker can return HEIC and keeps the EXIF
 * location, so every photo is re-encoded.
 */
export async function pickPhoto(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return null;

  const context = ImageManipulator.manipulate(asset.uri);
  const longerSide = asset.width > asset.height ? 'width' : 'height';
  if (asset[longerSide] > MAX_SIDE_PIXELS) context.resize({ [longerSide]: MAX_SIDE_PIXELS });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return uri;
}
