import { createLesson, DEFAULT_SCENARIO, MANEUVERS } from "../../simulation";
import { saveCuePhoto } from "../../store/cuePhotoThunks";
import { selectActiveCar, selectSeat } from "../../store/selectors";
import { createPhotoSubject } from "../../utils/cuePhotos";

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
	const state = store.getState();
	const subjects = MANEUVERS.flatMap(({ id: maneuverId }) => {
		const scenario = { ...DEFAULT_SCENARIO, maneuverId };
		const lesson = createLesson(scenario, selectActiveCar(state), selectSeat(state));
		return lesson.plan.steps.map((step) => createPhotoSubject(lesson, step));
	});
	for (let index = 0; index < count; index += 1) {
		await store.dispatch(
			saveCuePhoto({ ...subjects[index % subjects.length], sourceUri: drawPhoto(index) }),
		);
	}
};
