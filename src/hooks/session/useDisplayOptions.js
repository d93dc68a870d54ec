import useSessionStore from "@/src/store/useSessionStore";
import useSettingsStore from "@/src/store/useSettingsStore";
import { PRESETS, presetSize } from "@/src/utils/presets";

const PRESET_LOOKS = {
  native: { icon: "tablet", benefit: "lightest on the network" },
  larger: { icon: "larger", benefit: "more room for windows" },
  retina: { icon: "sharp", benefit: "sharpest text" },
};

const pixels = ({ width, height, scale = 1 }) => `${width * scale} × ${height * scale}`;

/** The rows of the Display sheet, in three lists. Choosing what to show calls `onChosen`. */
export default function useDisplayOptions({ area, landscape, onChosen }) {
  const { presetId, displayMode, displays, displayId, decoders, choosePreset, mirror } =
    useSessionStore();
  const { showStats, toolbarOnLeft, update } = useSettingsStore();
  const mirrored = displayMode === "mirror";

  const choice = ({ checked, choose, ...row }) => ({
    ...row,
    kind: "radio",
    checked,
    onPress() {
      if (!checked) choose();
      onChosen();
    },
  });
  const toggle = (icon, label, checked, onPress) => ({
    kind: "switch",
    icon,
    label,
    checked,
    onPress,
  });

  const presets = PRESETS.map(({ id, label }) =>
    choice({
      icon: PRESET_LOOKS[id].icon,
      label,
      detail: `${pixels(presetSize(id, area, decoders))}, ${PRESET_LOOKS[id].benefit}`,
      checked: !mirrored && id === presetId,
      choose: () => choosePreset(id),
    }),
  );
  const ownScreen = choice({
    icon: "mirror",
    label: "Mac's own screen",
    detail: "What its monitor shows, which stays on",
    checked: mirrored,
    choose: () => mirror(),
  });
  const monitors = displays.map((display, index) =>
    choice({
      icon: "display",
      label: display.main ? "Main monitor" : `Monitor ${index + 1}`,
      detail: pixels({ width: display.width, height: display.height }),
      checked: display.id === displayId,
      choose: () => mirror(display.id),
    }),
  );

  return {
    desktops: [...presets, ownScreen],
    monitors: mirrored && monitors.length > 1 ? monitors : [],
    switches: [
      landscape && toggle("rotate", "Stay in landscape", landscape.locked, landscape.toggle),
      toggle("swap", "Toolbar on the left", toolbarOnLeft, () =>
        update({ toolbarOnLeft: !toolbarOnLeft }),
      ),
      toggle("stats", "Show statistics", showStats, () => update({ showStats: !showStats })),
    ].filter(Boolean),
  };
}
