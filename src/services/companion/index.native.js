import { deviceName, modelName } from "expo-device";
import { PhoneEnd } from "@/src/protocol/companion/PhoneEnd";
import { TabletEnd } from "@/src/protocol/companion/TabletEnd";
import { advertise } from "@/src/services/discovery";
import { port } from "@/src/services/port";
import { systemClock as clock } from "@/src/utils/clock";

/** The `CompanionChannel`: one end for a tablet's session, the other for a phone. */
export const openTabletEnd = () => new TabletEnd({ port, clock, advertise });
export const openPhoneEnd = () => new PhoneEnd({ port, clock });

export const nameOfThisDevice = (role) => deviceName ?? modelName ?? role;
