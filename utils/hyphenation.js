export const SOFT_HYPHEN = "\u00ad";

/** A shorter word fits a line at the largest text size. */
const LONG_WORD_PATTERN = /[A-Za-zÀ-ÿ]{12,}/g;
const MIN_REMAINDER_LENGTH = 4;

/**
 * Returns a function that inserts a soft hyphen into each long word of a text that starts with one of
 * `prefixes`. Neither iOS nor Android hyphenates in the app's language by itself.
 */
export const createHyphenator = (prefixes) => {
	const prefixPattern = RegExp(`^(?:${prefixes.join("|")})(?=.{${MIN_REMAINDER_LENGTH}})`, "i");
	const hyphenateWord = (word) => word.replace(prefixPattern, `$&${SOFT_HYPHEN}`);

	return (text) => text.replace(LONG_WORD_PATTERN, hyphenateWord);
};
