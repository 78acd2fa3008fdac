import Ionicons from '@expo/vector-icons/Ionicons';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Outfit_600SemiBold } from '@expo-google-fonts/outfit/600SemiBold';
import { Outfit_700Bold } from '@expo-google-fonts/outfit/700Bold';

/** The files behind TYPE and the icons. Each weight has its own import, so no other is bundled. */
export const FONT_FILES = {
  DMSans_400Regular,
  DMSans_600SemiBold,
  Outfit_600SemiBold,
  Outfit_700Bold,
  ...Ionicons.font,
};
