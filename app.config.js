export default {
  name: "Remote Mac Screen Viewer",
  slug: "remote-mac-screen-viewer",
  version: "0.1.0",
  orientation: "default",
  platforms: ["ios", "android", "web"],
  web: { output: "single", bundler: "metro" },
};
