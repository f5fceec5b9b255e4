// The bundled font files by family name. Deep imports keep the other weights and icon sets out of the bundle.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

export const FONT_SOURCES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };
