import { Dimensions } from "react-native";
import DeviceSignals from "@/modules/device-signals";
import { reportPosture } from "./reportPosture";

// iOS moves the fold's region some time after it reports the hinge.
const READ_AFTER_MS = [0, 150, 600];

export function watchPosture(listener) {
  const report = reportPosture(listener);
  let watching = true;
  let timers = [];

  async function read() {
    const { halfOpen, fold } = await DeviceSignals.readHinge();
    if (watching) report(halfOpen, fold);
  }

  function refresh() {
    timers.forEach(clearTimeout);
    timers = READ_AFTER_MS.map((ms) => setTimeout(read, ms));
  }

  const subscriptions = [
    DeviceSignals.addListener("onHingeChanged", refresh),
    Dimensions.addEventListener("change", refresh),
  ];
  refresh();

  return () => {
    watching = false;
    timers.forEach(clearTimeout);
    for (const subscription of subscriptions) subscription.remove();
  };
}
