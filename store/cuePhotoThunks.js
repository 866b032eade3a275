import * as v from "valibot";
import { createStorageThunk } from "./createStorageThunk";
import {
	cuePhotoAdded,
	cuePhotoChanged,
	cuePhotoDeleted,
	cuePhotosReconciled,
} from "./cuePhotosSlice";
import { selectCuePhoto, selectCuePhotos } from "./selectors";
import { DIRECTORIES } from "./storage/directories";
import { CuePhotoFile } from "./storage/formats/cuePhotos";

/**
 * A file name holds every field of its record that the user did not enter. A name of format 1 has
 * no `carHash`.
 */
const FILE_NAME_PATTERN = /^(\d+)_([^_]+)_([^_]+)_(\d+)_([^_]+)_([^_]+)_(?:([^_]+)_)?([^_]+)\.jpg$/;

const parseFileName = (fileName) => {
	const [, timeMs, maneuverId, spotSize, stepIndex, textKey, cueHash, carHash = null, id] =
		FILE_NAME_PATTERN.exec(fileName);
	return {
		id,
		maneuverId,
		spotSize,
		stepIndex: Number(stepIndex),
		textKey,
		cueHash,
		carHash,
		fileUri: `${DIRECTORIES.cuePhotos}/${fileName}`,
		createdAt: new Date(Number(timeMs)).toISOString(),
	};
};

/** `subject` is the result of createPhotoSubject. */
const createPhotoFields = (id, subject, timeMs) => {
	const { maneuverId, spotSize, stepIndex, textKey, cueHash, carHash } = subject;
	const nameParts = [timeMs, maneuverId, spotSize, stepIndex, textKey, cueHash, carHash, id];
	return parseFileName(`${nameParts.join("_")}.jpg`);
};

/** Resolves to the fields of every photo file, oldest first. Any other file is left alone. */
const listPhotoFiles = async (fileStore) =>
	(await fileStore.listDirectory(DIRECTORIES.cuePhotos))
		.filter((fileName) => FILE_NAME_PATTERN.test(fileName))
		.sort()
		.map(parseFileName)
		.filter((fields) => v.is(CuePhotoFile, fields));

export const saveCuePhoto = createStorageThunk(
	"writeFailed",
	async ({ sourceUri, label = "", ...subject }, { dispatch, services }) => {
		const fields = createPhotoFields(services.ids.createId(), subject, Date.now());
		await services.fileStore.importFile(sourceUri, fields.fileUri);
		dispatch(cuePhotoAdded({ ...fields, label }));
	},
);

/**
 * Replaces the file and the `subject` of a photo. The new file has a new name, so the old photo
 * survives a failure and no image cache is stale.
 */
export const retakeCuePhoto = createStorageThunk(
	"writeFailed",
	async ({ photoId, sourceUri, ...subject }, { dispatch, getState, services: { fileStore } }) => {
		const photo = selectCuePhoto(getState(), photoId);
		// The new file must sort after the old one even if the clock was set back.
		const timeMs = Math.max(Date.now(), Date.parse(photo.createdAt) + 1);
		const fields = createPhotoFields(photoId, subject, timeMs);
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
		const recordsById = new Map(selectCuePhotos(getState()).map((photo) => [photo.id, photo]));
		const photosById = new Map();

		for (const fields of photoFiles) {
			const supersededPhoto = photosById.get(fields.id);
			if (supersededPhoto) await fileStore.deleteFile(supersededPhoto.fileUri);
			photosById.set(fields.id, { label: "", ...recordsById.get(fields.id), ...fields });
		}
		dispatch(cuePhotosReconciled([...photosById.values()]));
	},
);
