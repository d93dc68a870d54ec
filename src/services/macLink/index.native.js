import { setAudioModeAsync } from "expo-audio";
import MacStream from "@/modules/mac-stream";
import { probeMac as probe } from "@/src/protocol/dial";
import { MacLink } from "@/src/protocol/MacLink";
import { port } from "@/src/services/port";
import { systemClock } from "@/src/utils/clock";

const platform = { port, clock: systemClock };

// The Mac's speakers go silent while it streams, so its sound plays even in silent mode.
const AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: "mixWithOthers",
  allowsRecording: false,
  shouldPlayInBackground: false,
};

const activeLinks = new Set();

/** Holds Android's low-latency Wi-Fi lock, or iOS's time in the background, while any link lives. */
function noteState(link, state) {
  const wasActive = activeLinks.size > 0;
  if (state === "ended" || state === "failed") activeLinks.delete(link);
  else activeLinks.add(link);
  const isActive = activeLinks.size > 0;
  if (isActive !== wasActive) MacStream.setLinkActive(isActive);
}

export function createMacLink() {
  const link = new MacLink(platform);
  link.on("state", (state) => noteState(link, state));
  // Refused during a call. The picture is worth having without sound.
  setAudioModeAsync(AUDIO_MODE).catch(() => {});
  return link;
}

export const probeDecoders = () => port.probeDecoders();

export const probeMac = (host, portNumber) => probe(platform, host, portNumber);

export const defaultPresetId = async () => "retina";
