import { nativeServices } from "./src/platform/native/nativeServices";
import { registerApp } from "./src/registerApp";

registerApp(nativeServices);
