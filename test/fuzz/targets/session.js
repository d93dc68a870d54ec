import { virtualSession } from "../../support/virtualSession.js";
import { anyMessage } from "../macSays.js";

/** Any message at any moment of a whole session, inside good records. */
export async function session(m) {
  const rig = await virtualSession({ faults: { audioIntervalMs: 250 }, quick: true });
  const { mac, clock } = rig;
  await rig.reach(m.pick(["negotiating", "streaming", "streaming"]));
  for (let left = 12; left > 0; left--) {
    if (m.strikes(2)) mac.tell((viewer) => viewer.connection.send(anyMessage(m)));
    if (m.strikes(0.3)) rig.session.setPreset(m.pick(["native", "retina"]));
    rig.session.sendPointer({ x: 5, y: 5, buttons: 0, clicks: 0 });
    await clock.run(m.pick([0, 0, 1, 1, 5, 20, 20, 450]));
  }
  // The Mac does not know what was said in its name, so it cannot judge the replies.
  mac.violate = () => false;
  mac.violations.length = 0;
  await rig.finish();
  return rig.failures[0]?.code;
}
