const SECONDS_PER_MINUTE = 60;
/** Nobody is given 20 minutes or 20 seconds to park, so the magnitude identifies the unit. */
const MAX_BARE_MINUTES = 20;

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const MINUTE = String.raw`(?:m|mins?|minut\S*|['’′])\.?`;
const SECOND = String.raw`(?:s|se[ckg]\S*|["”]|['’′]{2})\.?`;

/** The groups of each pattern are the minutes and the seconds. */
const DURATION_PATTERNS = [
	String.raw`(\d+) ?: ?([0-5]\d)(?: ?${MINUTE})?`,
	String.raw`${NUMBER} ?${MINUTE}(?:,? ?(?:and |und |y )?(\d+) ?(?:${SECOND})?)?`,
	String.raw`()${NUMBER} ?${SECOND}`,
].map((pattern) => new RegExp(`^${pattern}$`));

/** Returns the duration in `text` ("2", "2:30", "1,5 min", "90 s") as whole seconds, or null. */
export const parseDurationS = (text) => {
	const normalizedText = text
		.normalize("NFKC")
		.toLowerCase()
		.trim()
		.replace(/\s+/g, " ")
		.replace(/(\d),(?=\d)/, "$1.");
	if (new RegExp(`^${NUMBER}$`).test(normalizedText)) {
		const value = Number(normalizedText);
		return Math.round(value <= MAX_BARE_MINUTES ? value * SECONDS_PER_MINUTE : value);
	}
	const match = DURATION_PATTERNS.map((pattern) => pattern.exec(normalizedText)).find(Boolean);
	return match ? Math.round(Number(match[1]) * SECONDS_PER_MINUTE + Number(match[2] ?? 0)) : null;
};

/** Returns whole seconds as "m:ss". */
export const formatDuration = (durationS) =>
	`${Math.floor(durationS / SECONDS_PER_MINUTE)}:${String(durationS % SECONDS_PER_MINUTE).padStart(2, "0")}`;
