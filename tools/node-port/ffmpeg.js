let loading = null;

/** node-av, loaded on first use because it is large. */
export function loadFfmpeg() {
  loading ??= Promise.all([import("node-av/lib"), import("node-av/constants")]).then(
    ([classes, constants]) => {
      classes.Log.setLevel(constants.AV_LOG_FATAL);
      return { ...classes, ...constants };
    },
  );
  return loading;
}
