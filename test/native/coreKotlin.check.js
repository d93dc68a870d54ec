import { coreSuite } from "./coreSuite.js";

await coreSuite("kotlin", (bytes) => bytes);
