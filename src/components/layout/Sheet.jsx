import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Overlay from "@/src/components/layout/Overlay";
import RoundButton from "@/src/components/ui/button/RoundButton";
import Label from "@/src/components/ui/text/Label";
import { makeStyles, useTheme } from "@/src/context/ThemeContext";

const MAX_WIDTH = 560;

const Backdrop = (props) => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

/** A bottom sheet as tall as its content, which scrolls when the window is shorter. */
export default function Sheet({ visible, title, onClose, children }) {
  const { space } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  if (!visible) return null;

  return (
    <Overlay label={title} onClose={onClose}>
      <BottomSheet
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={insets.top + space.sm}
        backdropComponent={Backdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
            <View style={styles.header}>
              <Label role="heading" variant="title" style={styles.title}>
                {title}
              </Label>
              <RoundButton label="Close" icon="close" iconSize={20} onPress={onClose} />
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, radius, space }) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.groundStart,
  },
  handle: { width: 40, backgroundColor: colors.outline },
  content: { gap: space.md, paddingHorizontal: space.md },
  header: { flexDirection: "row", alignItems: "center", paddingLeft: space.md },
  title: { flex: 1 },
}));
