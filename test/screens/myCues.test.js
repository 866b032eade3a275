import { fireEvent, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { DEFAULT_CAR } from "../../catalog/cars";
import { createLesson } from "../../simulation";
import { saveCuePhoto } from "../../store/cuePhotoThunks";
import { createPhotoSubject } from "../../utils/cuePhotos";
import { createFakeServices } from "../fakes/createFakeServices";
import { createFakeStorageServices } from "../fakes/storageServices";
import { createScenario, PHOTO_SUBJECT } from "../unit/support/cases";
import FORMAT_1 from "../unit/support/storageFormat1.json";
import { setAppState } from "./support/actions";
import { MANEUVER_ID, pressAndFlush, renderScreen } from "./support/inCar";

const CARDS_ROUTE = { screen: "InCar", params: { maneuverId: MANEUVER_ID } };

beforeEach(() => AppState.addEventListener.mockClear());

const savePhotos = (photos) => async (store) => {
	for (const photo of photos) {
		const defaults = {
			...PHOTO_SUBJECT,
			sourceUri: "file:///cache/old.jpg",
		};
		await store.dispatch(saveCuePhoto({ ...defaults, ...photo }));
	}
};

const openPhoto = async () => {
	const prepareStore = savePhotos([{ label: "Mirror" }]);
	const services = await renderScreen({ screen: "MyCues", prepareStore });
	await pressAndFlush(/^Mirror,/);
	return services;
};

const getPhotoContents = ({ files }) =>
	[...files].filter(([path]) => path.endsWith(".jpg")).map(([, content]) => content);

test("groups photos by maneuver and step, and mounts only the first rows of 200", async () => {
	const photos = [
		...Array(198).fill({ maneuverId: "angled-left", label: "Label C" }),
		{ stepIndex: 2, textKey: "removedStep", label: "Label B" },
		{ stepIndex: 0, label: "Label A" },
	];
	await renderScreen({ screen: "MyCues", prepareStore: savePhotos(photos) });

	const texts = screen
		.getAllByText(/^(Label|Step|Parallel,|Angled,) /)
		.map(({ props }) => props.children);
	expect(texts.slice(0, 8).join(" | ")).toBe(
		"Parallel, right, three moves | Step 1 · Roomy spot | Label A | Step 3 · Roomy spot | Label B | Angled, left | Step 1 · Roomy spot | Label C",
	);
	expect(texts.length).toBeLessThan(30);
});

test("after a change of car, each card keeps its photo, and Retake makes it current", async () => {
	const lesson = createLesson(createScenario({ maneuverId: MANEUVER_ID }), {
		...DEFAULT_CAR,
		id: "previous",
	});
	const subjects = lesson.plan.steps.map((step) => createPhotoSubject(lesson, step));
	const { fileStore } = await renderScreen({ ...CARDS_ROUTE, prepareStore: savePhotos(subjects) });
	for (let index = 1; index < subjects.length; index++) {
		expect(screen.getByText("Another car")).toBeOnTheScreen();
		await pressAndFlush("Next");
	}

	await pressAndFlush("Open your photo");
	expect(screen.getByText(/^You took this for another car/)).toBeOnTheScreen();
	for (const label of ["Retake", "Take photo", "Back"]) await pressAndFlush(label);
	expect(screen.getByLabelText("Open your photo")).toBeOnTheScreen();
	expect(screen.queryByText("Another car")).toBeNull();
	expect(getPhotoContents(fileStore)).toHaveLength(subjects.length);
});

test("a photo of format 1 is on its card as an earlier reference point until it is retaken", async () => {
	await renderScreen({ ...CARDS_ROUTE, services: createFakeStorageServices(FORMAT_1) });
	expect(screen.getByText("Left mirror")).toBeOnTheScreen();
	expect(screen.getByText("Earlier reference point")).toBeOnTheScreen();

	for (const label of ["Open your photo", "Retake", "Take photo", "Back"])
		await pressAndFlush(label);
	expect(screen.getByText("Left mirror")).toBeOnTheScreen();
	expect(screen.queryByText("Earlier reference point")).toBeNull();
});

test("the list gives a photo its step's present number and says what it was taken for", async () => {
	const lesson = createLesson(createScenario({ maneuverId: MANEUVER_ID }), DEFAULT_CAR);
	const photo = {
		...createPhotoSubject(lesson, lesson.plan.steps[1]),
		stepIndex: 4,
		cueHash: "earlier",
	};
	await renderScreen({ screen: "MyCues", prepareStore: savePhotos([photo]) });

	expect(await screen.findByText("Earlier reference point")).toBeOnTheScreen();
	expect(screen.getByText("Step 2 · Roomy spot")).toBeOnTheScreen();
});

test("a label takes any script up to 60 characters", async () => {
	await openPhoto();
	await pressAndFlush("Rename");
	for (const text of ["  ", "🚗".repeat(61)]) {
		fireEvent.changeText(screen.getByLabelText("Name"), text);
		await pressAndFlush("Save");
		expect(screen.getByRole("alert")).toHaveTextContent("Use 1 to 60 characters.");
	}

	const label = `鏡 مرآة ${"🚗".repeat(53)}`;
	fireEvent.changeText(screen.getByLabelText("Name"), label);
	await pressAndFlush("Save");
	expect(screen.getByText(label)).toBeOnTheScreen();
});

test("a retake replaces the file only when it succeeds, and a delete removes it", async () => {
	const { camera, fileStore } = await openPhoto();
	camera.takePhoto.mockRejectedValueOnce(new Error("capture failed"));
	jest.spyOn(fileStore, "importFile").mockRejectedValueOnce(new Error("disk is full"));
	await pressAndFlush("Retake");

	await pressAndFlush("Take photo");
	expect(screen.getByText("The camera took no photo. Try again.")).toBeOnTheScreen();
	await pressAndFlush("Take photo");
	expect(getPhotoContents(fileStore)).toEqual(["file:///cache/old.jpg"]);
	await pressAndFlush("Take photo");
	expect(getPhotoContents(fileStore)).toEqual(["file:///cache/photo.jpg"]);

	await pressAndFlush("Delete");
	await pressAndFlush("Delete");
	expect(getPhotoContents(fileStore)).toEqual([]);
});

test("a blocked camera links to the system settings and is checked again on return", async () => {
	const camera = Object.assign(createFakeServices().camera, { permission: "blocked" });
	const { systemSettings } = await renderScreen({ screen: "MyCues", services: { camera } });
	await pressAndFlush("Open settings");
	expect(systemSettings.open).toHaveBeenCalledTimes(1);

	await setAppState("background");
	camera.permission = "granted";
	await setAppState("active");
	expect(screen.queryByText("Camera access is off")).toBeNull();
});
