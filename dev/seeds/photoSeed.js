import { MANEUVERS } from "../../simulation/maneuvers";
import { saveCuePhoto } from "../../store/cuePhotoThunks";

const PHOTO_SIZE = { width: 1280, height: 960 };

/** Returns a numbered JPEG as a data URI, which is also what the browser's camera yields. */
const drawPhoto = (photoIndex) => {
	const { width, height } = PHOTO_SIZE;
	const canvas = Object.assign(document.createElement("canvas"), PHOTO_SIZE);
	const context = canvas.getContext("2d");
	context.fillStyle = `hsl(${200 + photoIndex * 47} 45% 55%)`;
	context.fillRect(0, 0, width, height);
	Object.assign(context, {
		fillStyle: "white",
		font: "bold 360px sans-serif",
		textAlign: "center",
		textBaseline: "middle",
	});
	context.fillText(`${photoIndex + 1}`, width / 2, height / 2);
	return canvas.toDataURL("image/jpeg");
};

export const seedPhotos = async (store, count = 6) => {
	const steps = MANEUVERS.flatMap((maneuver) =>
		maneuver.steps.map((_, stepIndex) => ({ maneuverId: maneuver.id, stepIndex })),
	);
	for (let index = 0; index < count; index += 1) {
		await store.dispatch(
			saveCuePhoto({ ...steps[index % steps.length], sourceUri: drawPhoto(index) }),
		);
	}
};
