import * as v from "valibot";
import { ATTEMPT_FORMATS } from "./formats/attempts";
import { CUE_PHOTO_FORMATS } from "./formats/cuePhotos";
import { PROFILE_FORMATS } from "./formats/profile";

const FORMAT_VERSION = 2;

/** Each record type's current `schema`; `migrations[n]` converts it from version n to n + 1. */
const RECORD_FORMATS = { ...PROFILE_FORMATS, ...ATTEMPT_FORMATS, ...CUE_PHOTO_FORMATS };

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

/**
 * Returns `{ isValid, fields }`. For invalid `text`, `fields` holds the valid fields if the schema
 * accepts the record without the others, and is otherwise null.
 */
export const parseRecord = (recordType, text) => {
	const { schema, migrations } = RECORD_FORMATS[recordType];
	try {
		const fields = migrateRecord(JSON.parse(text), migrations);
		const { success, output, issues } = v.safeParse(schema, fields);
		if (success) return { isValid: true, fields: output };

		for (const issue of issues) delete fields[issue.path[0].key];
		return { isValid: false, fields: v.parse(schema, fields) };
	} catch {
		return { isValid: false, fields: null };
	}
};
