import { useEffect, useImperativeHandle } from "react";
import { createFakeSpeech } from "./speech";

/** Holds one subscriber in `current`; `subscribe` returns the function that clears it. */
const createSubscription = () => {
	const subscription = {
		current: null,
		subscribe: (subscriber) => {
			subscription.current = subscriber;
			return () => {
				subscription.current = null;
			};
		},
	};
	return subscription;
};

/** A service with `watch(listener)`; `emit(value)` calls the listener. */
const createFakeWatcher = () => {
	const subscription = createSubscription();
	return {
		watch: subscription.subscribe,
		isWatching: () => subscription.current !== null,
		emit: (value) => subscription.current?.(value),
	};
};

/** Each watch starts with `initialStatus`; set it to null for a check that has no result yet. */
const createFakeMotion = () => {
	const watcher = createFakeWatcher();
	const motion = {
		...watcher,
		initialStatus: "parked",
		requestPermission: jest.fn(async () => {}),
		watch: (onStatus) => {
			if (motion.initialStatus) onStatus(motion.initialStatus);
			return watcher.watch(onStatus);
		},
	};
	return motion;
};

const createFakeVoiceInput = () => {
	const subscription = createSubscription();
	return {
		requestPermission: jest.fn(async () => {}),
		listen: subscription.subscribe,
		isListening: () => subscription.current !== null,
		emitCommand: (command) => subscription.current?.onCommand(command),
		emitReady: () => subscription.current?.onReady(),
		emitError: (reason) => subscription.current?.onError(reason),
	};
};

/** Set `permission` to choose the user's answer. */
const createFakeCamera = () => {
	const FakePreview = ({ ref, onReady }) => {
		useImperativeHandle(ref, () => ({ takePhoto: camera.takePhoto }));
		useEffect(() => {
			onReady();
		}, [onReady]);
		return null;
	};
	const camera = {
		permission: "granted",
		Preview: FakePreview,
		takePhoto: jest.fn(async () => "file:///cache/photo.jpg"),
		getAspectRatio: async () => 4 / 3,
		getPermission: async () => camera.permission,
		requestPermission: async () => camera.permission,
	};
	return camera;
};

/** A service whose `acquire()` returns the function that releases it. */
const createFakeResource = () => {
	const subscription = createSubscription();
	return {
		acquire: () => subscription.subscribe(true),
		isHeld: () => subscription.current !== null,
	};
};

const createFakeCrashReporter = () => {
	const errors = [];
	return { errors, report: (error) => errors.push(error) };
};

export const createFakeInCarServices = () => ({
	crashReporter: createFakeCrashReporter(),
	speech: createFakeSpeech(),
	leadInTone: { ...createFakeResource(), play: jest.fn(async () => {}) },
	voiceInput: createFakeVoiceInput(),
	motion: createFakeMotion(),
	camera: createFakeCamera(),
	systemSettings: { open: jest.fn(async () => true) },
	keepAwake: createFakeResource(),
	network: createFakeWatcher(),
});
