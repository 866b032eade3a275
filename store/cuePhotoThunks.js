import { createStorageThunk } from "./createStorageThunk";
import {
	cuePhotoAdded,
	cuePhotoChanged,
	cuePhotoDeleted,
	cuePhotosReconciled,
} from "./cuePhotosSlice";
import { selectCuePhoto, selectCuePhotos } from "./selectors";
import { DIRECTORIES } from "./storage/directories";

/** A file name holds every field of its record but the label. */
const FILE_NAME_PATTERN = /^(\d+)_([^_]+)_([^_]+)_(\d+)_([^_]+)_([^_]+)_([^_]+)\.jpg$/;

const parseFileName = (fileName) => {
	const [, timeMs, maneuverId, spotSize, stepIndex, textKey, cueHash, id] =
		FILE_NAME_PATTERN.exec(fileName);
	return {
		id,
		maneuverId,
		spotSize,
		stepIndex: Number(stepIndex),
		textKey,
		cueHash,
		fileUri: `${DIRECTORIES.cuePhotos}/${fileName}`,
		createdAt: new Date(Number(timeMs)).toISOString(),
	};
};

const createPhotoFields = ({ id, maneuverId, spotSize, stepIndex, textKey, cueHash }, timeMs) =>
	parseFileName(`${timeMs}_${maneuverId}_${spotSize}_${stepIndex}_${textKey}_${cueHash}_${id}.jpg`);

/** Resolves to the fields of every photo file, oldest first. */
const listPhotoFiles = async (fileStore) =>
	(await fileStore.listDirectory(DIRECTORIES.cuePhotos))
		.filter((fileName) => FILE_NAME_PATTERN.test(fileName))
		.sort()
		.map(parseFileName);

/** `subject` is the result of createPhotoSubject. */
export const saveCuePhoto = createStorageThunk(
	"writeFailed",
	async ({ sourceUri, label = "", ...subject }, { dispatch, services }) => {
		const id = services.ids.createId();
		const fields = createPhotoFields({ ...subject, id }, Date.now());
		await services.fileStore.importFile(sourceUri, fields.fileUri);
		dispatch(cuePhotoAdded({ ...fields, label }));
	},
);

/** The new file has a new name, so the old photo survives a failure and no image cache is stale. */
export const retakeCuePhoto = createStorageThunk(
	"writeFailed",
	async ({ photoId, sourceUri }, { dispatch, getState, services: { fileStore } }) => {
		const photo = selectCuePhoto(getState(), photoId);
		// The new file must sort after the old one even if the clock was set back.
		const fields = createPhotoFields(photo, Math.max(Date.now(), Date.parse(photo.createdAt) + 1));
		await fileStore.importFile(sourceUri, fields.fileUri);
		dispatch(cuePhotoChanged(fields));
		// reconcileCuePhotos deletes the superseded file if this fails.
		await fileStore.deleteFile(photo.fileUri).catch(() => {});
	},
);

export const renameCuePhoto = ({ photoId, label }) => cuePhotoChanged({ id: photoId, label });

export const deleteCuePhoto = createStorageThunk(
	"deleteFailed",
	async (photoId, { dispatch, services: { fileStore } }) => {
		// A superseded file that a retake failed to delete would restore the photo at the next start.
		for (const { id, fileUri } of await listPhotoFiles(fileStore)) {
			if (id === photoId) await fileStore.deleteFile(fileUri);
		}
		dispatch(cuePhotoDeleted(photoId));
	},
);

/**
 * Makes the records match the files: an orphaned file gets a record, a record without a file is
 * dropped, and of two files that an interrupted retake left, the older is deleted.
 */
export const reconcileCuePhotos = createStorageThunk(
	"readFailed",
	async (_, { dispatch, getState, services: { fileStore } }) => {
		const photoFiles = await listPhotoFiles(fileStore);
		const labelsById = new Map(selectCuePhotos(getState()).map(({ id, label }) => [id, label]));
		const photosById = new Map();

		for (const fields of photoFiles) {
			const supersededPhoto = photosById.get(fields.id);
			if (supersededPhoto) await fileStore.deleteFile(supersededPhoto.fileUri);
			photosById.set(fields.id, { ...fields, label: labelsById.get(fields.id) ?? "" });
		}
		dispatch(cuePhotosReconciled([...photosById.values()]));
	},
);
