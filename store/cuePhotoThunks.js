import { createStorageThunk } from "./createStorageThunk";
import {
	cuePhotoAdded,
	cuePhotoChanged,
	cuePhotoDeleted,
	cuePhotosReconciled,
} from "./cuePhotosSlice";
import { selectCuePhoto, selectCuePhotos } from "./selectors";
import {
	createPhotoFields,
	deletePhotoFiles,
	getAnnotation,
	importPhotoFiles,
	listPhotoFiles,
	readAnnotation,
	writeAnnotation,
} from "./storage/cuePhotoFiles";

export const saveCuePhoto = createStorageThunk(
	"writeFailed",
	async ({ photoId, sourceUri, label, ...subject }, { dispatch, services: { fileStore, ids } }) => {
		const photo = {
			...createPhotoFields(photoId ?? ids.createId(), subject, Date.now()),
			...getAnnotation({ label }),
		};
		await importPhotoFiles(fileStore, sourceUri, photo);
		dispatch(cuePhotoAdded(photo));
	},
);

/**
 * Replaces the file and the `subject` of a photo, and removes its mark. The new file has a new name,
 * so the old photo survives a failure and no image cache is stale.
 */
export const retakeCuePhoto = createStorageThunk(
	"writeFailed",
	async ({ photoId, sourceUri, ...subject }, { dispatch, getState, services: { fileStore } }) => {
		const oldPhoto = selectCuePhoto(getState(), photoId);
		// The new file must sort after the old one even if the clock was set back.
		const timeMs = Math.max(Date.now(), Date.parse(oldPhoto.createdAt) + 1);
		const photo = { ...oldPhoto, ...createPhotoFields(photoId, subject, timeMs), mark: null };
		await importPhotoFiles(fileStore, sourceUri, photo);
		dispatch(cuePhotoChanged(photo));
		// reconcileCuePhotos deletes the superseded files if this fails.
		await deletePhotoFiles(fileStore, oldPhoto).catch(() => {});
	},
);

/** `changes` holds any of the photo's `label`, `note` and `mark`. */
export const annotateCuePhoto = createStorageThunk(
	"writeFailed",
	async ({ photoId, ...changes }, { dispatch, getState, services: { fileStore } }) => {
		const photo = { ...selectCuePhoto(getState(), photoId), ...changes };
		await writeAnnotation(fileStore, photo);
		dispatch(cuePhotoChanged(photo));
	},
);

export const deleteCuePhoto = createStorageThunk(
	"deleteFailed",
	async (photoId, { dispatch, services: { fileStore } }) => {
		// A superseded file that a retake failed to delete would restore the photo at the next start.
		for (const { fields } of await listPhotoFiles(fileStore)) {
			if (fields.id === photoId) await deletePhotoFiles(fileStore, fields);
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
		const annotations = await Promise.all(
			photoFiles.map(({ fields, hasAnnotation }) =>
				hasAnnotation ? readAnnotation(fileStore, fields) : null,
			),
		);
		const recordsById = new Map(selectCuePhotos(getState()).map((photo) => [photo.id, photo]));
		const photosById = new Map();

		for (const [index, { fields }] of photoFiles.entries()) {
			const supersededPhoto = photosById.get(fields.id);
			if (supersededPhoto) await deletePhotoFiles(fileStore, supersededPhoto);
			const record = recordsById.get(fields.id) ?? supersededPhoto;
			// A mark belongs to one image.
			const mark = record?.fileUri === fields.fileUri ? record.mark : null;
			photosById.set(fields.id, {
				...fields,
				...(annotations[index] ?? getAnnotation({ ...record, mark })),
			});
		}
		dispatch(cuePhotosReconciled([...photosById.values()]));
	},
);
