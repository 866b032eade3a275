import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { App } from "../App";
import { createBrowserServices } from "./createBrowserServices";
import { getJsonParameter, getParameter } from "./urlParameters";

const services = createBrowserServices();

const screenName = getParameter("screen");
const initialNavigationState = screenName
	? { routes: [{ name: "Home" }, { name: screenName, params: getJsonParameter("params") }] }
	: undefined;

registerRootComponent(() => (
	<App services={services} initialNavigationState={initialNavigationState} />
));
