import * as v from "valibot";
import { DIRECTORIES } from "./directories";
import { CueAnnotation, CuePhotoFile } from "./formats/cuePhotos";
import { parseRecord, serializeRecord } from "./records";

/**
 * A file name holds every field of its record that the user did not enter. A name of format 1 has
 * no `carHash`.
 */
const FILE_NAME_PATTERN = /^(\d+)_([^_]+)_([^_]+)_(\d+)_([^_]+)_([^_]+)_(?:([^_]+)_)?([^_]+)\.jpg$/;
const SPOT_SEPARATOR = ".";
const ANNOTATION_EXTENSION = ".json";

const getPath = (fileName) => `${DIRECTORIES.cuePhotos}/${fileName}`;

const parseFileName = (fileName) => {
	const [, timeMs, maneuverId, spot, stepIndex, textKey, cueHash, carHash = null, id] =
		FILE_NAME_PATTERN.exec(fileName);
	const [spotSize, customSpotId] = spot.split(SPOT_SEPARATOR);
	return {
		id,
		maneuverId,
		spotSize,
		customSpotId,
		stepIndex: Number(stepIndex),
		textKey,
		cueHash,
		carHash,
		fileUri: getPath(fileName),
		createdAt: new Date(Number(timeMs)).toISOString(),
	};
};

/** `subject` is the result of createPhotoSubject. */
export const createPhotoFields = (id, subject, timeMs) => {
	const { maneuverId, spotSize, customSpotId, stepIndex, textKey, cueHash, carHash } = subject;
	const spot = [spotSize, customSpotId].filter(Boolean).join(SPOT_SEPARATOR);
	const nameParts = [timeMs, maneuverId, spot, stepIndex, textKey, cueHash, carHash, id];
	return parseFileName(`${nameParts.join("_")}.jpg`);
};

/** Returns what the user entered for `photo`, with the defaults of absent fields. */
export const getAnnotation = (photo) => v.parse(CueAnnotation, photo);

/** Resolves to `{ fields, hasAnnotation }` for every photo file, oldest first. Any other file is left alone. */
export const listPhotoFiles = async (fileStore) => {
	const fileNames = new Set(await fileStore.listDirectory(DIRECTORIES.cuePhotos));
	return [...fileNames]
		.filter((fileName) => FILE_NAME_PATTERN.test(fileName))
		.sort()
		.map((fileName) => ({
			fields: parseFileName(fileName),
			hasAnnotation: fileNames.has(fileName + ANNOTATION_EXTENSION),
		}))
		.filter(({ fields }) => v.is(CuePhotoFile, fields));
};

/** Resolves to null when the annotation file of the photo `fileUri` is invalid. */
export const readAnnotation = async (fileStore, { fileUri }) =>
	parseRecord("cueAnnotation", await fileStore.readText(fileUri + ANNOTATION_EXTENSION)).fields;

export const writeAnnotation = (fileStore, photo) =>
	fileStore.writeText(photo.fileUri + ANNOTATION_EXTENSION, serializeRecord(getAnnotation(photo)));

/** The annotation goes first, because nothing would list one whose photo is gone. */
export const deletePhotoFiles = async (fileStore, { fileUri }) => {
	await fileStore.deleteFile(fileUri + ANNOTATION_EXTENSION);
	await fileStore.deleteFile(fileUri);
};

/** Stores the image at `sourceUri` and the texts of the new `photo`: both or neither. */
export const importPhotoFiles = async (fileStore, sourceUri, photo) => {
	await fileStore.importFile(sourceUri, photo.fileUri);
	if (!photo.label && !photo.note) return;
	try {
		await writeAnnotation(fileStore, photo);
	} catch (error) {
		await fileStore.deleteFile(photo.fileUri);
		throw error;
	}
};
