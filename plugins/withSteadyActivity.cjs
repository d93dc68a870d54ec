const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// What attaching a keyboard or trackpad, or unfolding the device, can change.
const HANDLED_CHANGES = [
  "keyboard",
  "keyboardHidden",
  "navigation",
  "touchscreen",
  "density",
  "screenLayout",
  "smallestScreenSize",
];

/** Android restarts the Activity, and so the session's screen, on any change that is not listed. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = attributes["android:configChanges"].split("|");
    attributes["android:configChanges"] = [...new Set([...listed, ...HANDLED_CHANGES])].join("|");
    return mod;
  });
