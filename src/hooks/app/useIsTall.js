import { useWindowDimensions } from "react-native";

const TALL_ENOUGH = 700;

/** Whether a heading, a notice and a short form fit in the window together. */
export default function useIsTall() {
  return useWindowDimensions().height >= TALL_ENOUGH;
}
