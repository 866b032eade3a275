import * as Location from "expo-location";
import { DeviceMotion } from "expo-sensors";
import { ACCELERATION_INTERVAL_MS } from "../utils/motionDetector";

// Android's defaults are 100 m between updates and a dialog that offers network location.
const LOCATION_OPTIONS = {
	accuracy: Location.Accuracy.BestForNavigation,
	distanceInterval: 0,
	timeInterval: 1000,
	mayShowUserSettingsDialog: false,
};

const AXES = ["x", "y", "z"];

/** The inputs of the motion check. Each `watch` resolves with a subscription, or null without access. */
export const createMotionSensors = () => ({
	// DeviceMotion needs no permission; its request would ask Android for activity recognition.
	requestPermission: Location.requestForegroundPermissionsAsync,

	watchFixes: async (onFix) => {
		if (!(await Location.getForegroundPermissionsAsync()).granted) return null;
		return Location.watchPositionAsync(LOCATION_OPTIONS, ({ timestamp, coords }) =>
			onFix({
				timeMs: timestamp,
				latitudeDeg: coords.latitude,
				longitudeDeg: coords.longitude,
				accuracyM: coords.accuracy,
				speedMps: coords.speed,
			}),
		);
	},

	watchAcceleration: async (onSample) => {
		if (!(await DeviceMotion.isAvailableAsync())) return null;
		DeviceMotion.setUpdateInterval(ACCELERATION_INTERVAL_MS);
		return DeviceMotion.addListener(
			({ acceleration, accelerationIncludingGravity, rotationRate }) => {
				// Android omits each field until its sensor has reported once.
				if (!acceleration || !accelerationIncludingGravity || !rotationRate) return;
				onSample({
					timeMs: Date.now(),
					accelerationMps2: AXES.map((axis) => acceleration[axis]),
					gravityMps2: AXES.map((axis) => accelerationIncludingGravity[axis] - acceleration[axis]),
					rotationRateDegS: Math.hypot(rotationRate.alpha, rotationRate.beta, rotationRate.gamma),
				});
			},
		);
	},
});
