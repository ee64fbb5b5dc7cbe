import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Asset } from 'expo-asset';
import { colors, FONT_FAMILY } from '../../../app/src/constants';

const FONT_MODULES_BY_WEIGHT = {
  400: Poppins_400Regular,
  500: Poppins_500Medium,
  600: Poppins_600SemiBold,
  700: Poppins_700Bold,
};

// A phone-sized frame on a desktop, the phone's sans-serif fallback for Hangul and ₩, its word wrapping and its switch thumb.
const PAGE_STYLES = `
  html { background: ${colors.header}; }
  body { max-width: 430px; margin: 0 auto; transform: translateZ(0); word-break: keep-all; }
  [style*='${FONT_FAMILY}'] { font-family: ${FONT_FAMILY}, 'Noto Sans CJK KR', sans-serif !important; }
  div:has(> input[role='switch']) > div:nth-child(2) { background-color: ${colors.white} !important; }
  input, textarea { outline: none; }
  * { scrollbar-width: none; }
`;

/** Gives the page the fonts that a phone build embeds. */
export async function preparePage(): Promise<void> {
  document.head.append(Object.assign(document.createElement('style'), { textContent: PAGE_STYLES }));
  const fontFaces = Object.entries(FONT_MODULES_BY_WEIGHT).map(
    ([weight, fontModule]) =>
      new FontFace(FONT_FAMILY, `url("${Asset.fromModule(fontModule).uri}")`, { weight }),
  );
  fontFaces.forEach((fontFace) => document.fonts.add(fontFace));
  await Promise.all([Ionicons.loadFont(), ...fontFaces.map((fontFace) => fontFace.load())]);
}
