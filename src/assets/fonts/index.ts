import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import Ionicons from "@expo/vector-icons/Ionicons";

export const fontFiles = { Inter_400Regular, Inter_500Medium, ...Ionicons.font };

export const typeface = { regular: "Inter_400Regular", medium: "Inter_500Medium" } as const;
