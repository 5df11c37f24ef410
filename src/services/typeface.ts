import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Skia, type SkTypeface } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';

export async function loadTypeface(): Promise<SkTypeface> {
  // In a release build this resolves to a file inside the app; no request is made.
  const [asset] = await Asset.loadAsync(Nunito_800ExtraBold);
  const uri = asset.localUri ?? asset.uri;

  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(await Skia.Data.fromURI(uri));
  if (!typeface) {
    throw new Error(`Skia could not parse the typeface at uri ${uri}`);
  }
  return typeface;
}
