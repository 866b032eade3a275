import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Image } from "react-native";

// Enough for a phone's screen, and it bounds the memory of a list of decoded photos.
const PICTURE_SIZE = "1280x720";

const getPermissionStatus = ({ status, canAskAgain }) =>
	status === "denied" && !canAskAgain ? "blocked" : status;

/** After `onReady`, `ref.takePhoto()` resolves with the URI of a temporary file. */
const CameraPreview = ({ ref, onReady, onError, style }) => {
	const cameraRef = useRef(null);

	useImperativeHandle(ref, () => ({
		// `exif`, `additionalExif` and `skipProcessing` stay unset, so that a photo has no GPS tags.
		takePhoto: async () =>
			(await cameraRef.current.takePictureAsync({ quality: 0.8, imageType: "jpg" })).uri,
	}));

	return (
		<CameraView
			ref={cameraRef}
			facing="back"
			pictureSize={PICTURE_SIZE}
			responsiveOrientationWhenOrientationLocked
			onCameraReady={onReady}
			onMountError={onError}
			style={style}
		/>
	);
};

/** Resolves to the width over the height of the photo at `uri` as it is displayed, or to null. */
const getAspectRatio = (uri) =>
	new Promise((resolve) => {
		Image.getSize(
			uri,
			(width, height) => resolve(width / height),
			() => resolve(null),
		);
	});

/** A permission is "undetermined", "granted", "denied", or "blocked" when only settings can grant it. */
export const createCamera = () => ({
	Preview: CameraPreview,
	getAspectRatio,
	getPermission: () =>
		Camera.getCameraPermissionsAsync().then(getPermissionStatus, () => "undetermined"),
	requestPermission: () =>
		Camera.requestCameraPermissionsAsync().then(getPermissionStatus, () => "denied"),
});
