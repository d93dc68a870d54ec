import { useWindowDimensions } from "react-native";
import { TWO_PANES } from "@/constants/metrics";

export default function useTwoPanes() {
  const { width, height } = useWindowDimensions();
  return width >= TWO_PANES.minWidth && height >= TWO_PANES.minHeight;
}
