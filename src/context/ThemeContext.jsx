import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { BLUE } from "@/constants/colors";
import { RADIUS, SPACE, TARGET } from "@/constants/metrics";
import { TYPE } from "@/constants/typography";

const THEME = {
  colors: BLUE,
  space: SPACE,
  radius: RADIUS,
  target: TARGET,
  type: TYPE,
};

const ThemeContext = createContext(THEME);

export function ThemeProvider({ children }) {
  return <ThemeContext value={THEME}>{children}</ThemeContext>;
}

export const useTheme = () => useContext(ThemeContext);

/** Makes a hook that gives `build(theme)` as a style sheet, built once for each theme. */
export function makeStyles(build) {
  const sheets = new WeakMap();
  const sheetFor = (theme) => {
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme);
  };
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
