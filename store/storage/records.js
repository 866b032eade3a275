import * as v from "valibot";
import { RECORD_SCHEMAS } from "./schemas";

/** MIGRATIONS[n - 1] maps each changed record type to its conversion from version n to n + 1. */
const MIGRATIONS = [];

const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Returns the fields of `record`, converted from its `formatVersion` to the latest. */
export const migrateRecord = (recordType, record, migrations = MIGRATIONS) => {
	const { formatVersion, ...fields } = record;
	if (!(formatVersion >= 1 && formatVersion <= migrations.length + 1)) {
		throw new RangeError(`formatVersion (${formatVersion}) of ${recordType} is not supported`);
	}
	return migrations
		.slice(formatVersion - 1)
		.reduce((current, migration) => migration[recordType]?.(current) ?? current, fields);
};

export const serializeRecord = (fields) =>
	JSON.stringify({ formatVersion: FORMAT_VERSION, ...fields });

/**
 * Returns `{ isValid, fields }`. For invalid `text`, `fields` holds the valid fields if the schema
 * accepts the record without the others, and is otherwise null.
 */
export const parseRecord = (recordType, text) => {
	const schema = RECORD_SCHEMAS[recordType];
	try {
		const fields = migrateRecord(recordType, JSON.parse(text));
		const { success, output, issues } = v.safeParse(schema, fields);
		if (success) return { isValid: true, fields: output };

		for (const issue of issues) delete fields[issue.path[0].key];
		return { isValid: false, fields: v.parse(schema, fields) };
	} catch {
		return { isValid: false, fields: null };
	}
};
