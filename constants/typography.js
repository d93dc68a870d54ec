import { SpaceMono_400Regular } from "@expo-google-fonts/space-mono/400Regular";
import { SpaceMono_700Bold } from "@expo-google-fonts/space-mono/700Bold";
import { Urbanist_700Bold } from "@expo-google-fonts/urbanist/700Bold";

export const FONT_FILES = { SpaceMono_400Regular, SpaceMono_700Bold, Urbanist_700Bold };

const FONTS = {
  title: "Urbanist_700Bold",
  mono: "SpaceMono_400Regular",
  monoBold: "SpaceMono_700Bold",
};

/** How far the system's text size may enlarge text. iOS goes past 3, where a phone fits one word. */
export const LARGEST_TEXT_SCALE = 2;

/** The variants of `Label`. */
export const TYPE = {
  display: { fontFamily: FONTS.title, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: FONTS.title, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: FONTS.title, fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  detail: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  section: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: "600",
    letterSpacing: 1,
    textTransform: "uppercase",
  },
  mono: { fontFamily: FONTS.mono, fontSize: 12, lineHeight: 18 },
  key: { fontFamily: FONTS.monoBold, fontSize: 14, lineHeight: 20 },
};
