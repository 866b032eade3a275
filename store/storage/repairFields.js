import * as v from "valibot";

/** Removes the innermost existing value on the issue's `path`; returns whether there was one. */
const removeValue = (container, [{ key }, ...innerPath]) => {
	if (!Object.hasOwn(container, key)) return false;
	if (innerPath.length > 0 && removeValue(container[key], innerPath)) return true;

	if (Array.isArray(container)) container.splice(key, 1);
	else delete container[key];
	return true;
};

/**
 * Removes invalid values from `fields` until `schema` accepts it, and returns the parsed result, or
 * null if it never does. An object that loses a required value is removed in the next round.
 */
export const repairFields = (schema, fields) => {
	for (;;) {
		const { success, output, issues } = v.safeParse(schema, fields, { abortEarly: true });
		if (success) return output;
		if (!removeValue(fields, issues[0].path)) return null;
	}
};
