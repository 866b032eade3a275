import { registerRootComponent } from "expo";
import { App } from "./App";
import { createDeviceServices } from "./services";

const services = createDeviceServices();

registerRootComponent(() => <App services={services} />);
