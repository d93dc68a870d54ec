import test from "node:test";
import { runInterleavings } from "../support/interleavings.js";

test("1,000 random interleavings: no violation, no hang, no leak", () => runInterleavings(7, 1000));
