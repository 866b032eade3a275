import * as v from "valibot";
import { ATTEMPT_FORMATS } from "./formats/attempts";
import { CUE_PHOTO_FORMATS } from "./formats/cuePhotos";
import { PROFILE_FORMATS } from "./formats/profile";
import { repairFields } from "./repairFields";

const FORMAT_VERSION = 2;

/** Each record type's current `schema`; `migrations[n]` converts it from version n to n + 1. */
const RECORD_FORMATS = { ...PROFILE_FORMATS, ...ATTEMPT_FORMATS, ...CUE_PHOTO_FORMATS };

/** An attempt is useless in part, and the records that index attempts are rebuilt from the files. */
const REPAIRABLE_RECORD_TYPES = ["profile", "cuePhotos"];

/** Returns the fields of `record`, converted from its `formatVersion` to `targetVersion`. */
export const migrateRecord = (record, migrations, targetVersion = FORMAT_VERSION) => {
	const { formatVersion, ...storedFields } = record;
	if (!(formatVersion >= 1 && formatVersion <= targetVersion)) {
		throw new RangeError(`formatVersion (${formatVersion}) is not in 1..${targetVersion}`);
	}
	let fields = storedFields;
	for (let version = formatVersion; version < targetVersion; version++) {
		fields = migrations[version]?.(fields) ?? fields;
	}
	return fields;
};

export const serializeRecord = (fields) =>
	JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields });

const parseJson = (text) => {
	try {
		return JSON.parse(text);
	} catch {
		return null;
	}
};

const validateRecord = (recordType, record) => {
	const { schema, migrations } = RECORD_FORMATS[recordType];
	try {
		const fields = migrateRecord(record, migrations);
		const { success, output } = v.safeParse(schema, fields);
		if (success) return { isValid: true, fields: output };

		const isRepairable = REPAIRABLE_RECORD_TYPES.includes(recordType);
		return { isValid: false, fields: isRepairable ? repairFields(schema, fields) : null };
	} catch {
		return { isValid: false, fields: null };
	}
};

/**
 * Returns `{ isValid, isLaterVersion, fields }`. For invalid `text`, `fields` holds what is valid of
 * a repairable record, and is otherwise null. A later version is read with the current schema.
 */
export const parseRecord = (recordType, text) => {
	const record = parseJson(text);
	const isLaterVersion = record?.formatVersion > FORMAT_VERSION;
	if (isLaterVersion) record.formatVersion = FORMAT_VERSION;
	return { ...validateRecord(recordType, record), isLaterVersion };
};
