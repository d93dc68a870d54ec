/** The Blue palette. `danger`, `success` and `warning` are readable on `card` only. */
export const BLUE = {
  groundStart: "#013480",
  groundEnd: "#11659f",
  card: "#012a69",
  glass: "rgba(1, 42, 105, 0.72)",
  field: "#1c4c8f",
  selected: "#11659f",
  badge: "#20566e",
  tile: "rgba(85, 168, 225, 0.16)",
  border: "rgba(255, 255, 255, 0.1)",
  outline: "#7fa6d4",
  hover: "rgba(255, 255, 255, 0.07)",
  press: "rgba(255, 255, 255, 0.14)",
  scrim: "rgba(0, 0, 0, 0.5)",
  stage: "#000000",

  text: "#ffffff",
  muted: "#dce8f5",
  placeholder: "#b4c9e6",
  accentText: "#c9e8ff",
  danger: "#ffb8b8",
  success: "#8fe08f",
  warning: "#e49f0c",

  accent: "#55a8e1",
  onAccent: "#01285f",
  dangerFill: "#c62828",
  switchOn: "#2f9e44",

  notice: {
    error: { fill: "#ffc7c7", text: "#8f1414" },
    warning: { fill: "#eef370", text: "#5c4300" },
    success: { fill: "#90e190", text: "#124d16" },
    info: { fill: "#bfe9fb", text: "#08456e" },
  },
};
