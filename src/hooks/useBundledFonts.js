import { Lexend_500Medium } from '@expo-google-fonts/lexend/500Medium';
import { Lexend_700Bold } from '@expo-google-fonts/lexend/700Bold';
import { Lexend_900Black } from '@expo-google-fonts/lexend/900Black';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** True once text can be drawn. If a font fails, the system's takes its place. */
export function useBundledFonts() {
  const [loaded, error] = useFonts({
    Lexend_500Medium,
    Lexend_700Bold,
    Lexend_900Black,
    PlusJakartaSans_500Medium,
    PlusJakartaSans_700Bold,
    ...Ionicons.font,
  });
  return loaded || Boolean(error);
}
