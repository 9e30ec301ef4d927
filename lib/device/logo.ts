import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { LOGO } from '@/lib/printing/note/letterhead';
import { MM_PER_INCH } from '@/lib/printing/page';
import type { Fields } from '@/lib/warehouse/fields';
import { LIMITS } from '@/lib/warehouse/limits';

const PIXELS_PER_MM = 400 / MM_PER_INCH;
const SHRINK = 0.8;

async function shrunk(uri: string, format: SaveFormat): Promise<Fields<'logos'>> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const sharpest = Math.min(LOGO.width / original.width, LOGO.height / original.height) * PIXELS_PER_MM;
  for (let scale = Math.min(sharpest, 1); ; scale *= SHRINK) {
    const size = { width: Math.ceil(original.width * scale), height: Math.ceil(original.height * scale) };
    const image = scale < 1 ? await ImageManipulator.manipulate(original).resize(size).renderAsync() : original;
    const { base64, width, height } = await image.saveAsync({ format, compress: 0.92, base64: true });
    const dataUri = `data:image/${format};base64,${base64}`;
    if (dataUri.length <= LIMITS.logoLength) return { dataUri, width, height };
  }
}

/** A picture from the device, as sharp as a note can hold it. Null if the person backs out. */
export async function pickLogo(): Promise<Fields<'logos'> | null> {
  try {
    const picked = (await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 })).assets?.[0];
    if (!picked) return null;
    // Anything but a JPEG may be transparent, and a JPEG would turn that black.
    return await shrunk(picked.uri, picked.mimeType === 'image/jpeg' ? SaveFormat.JPEG : SaveFormat.PNG);
  } catch (cause) {
    throw new Error('That file could not be read as a picture. Choose a PNG or a JPEG.', { cause });
  }
}
