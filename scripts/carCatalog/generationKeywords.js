const ROMAN_NUMERALS = ["I", "II", "III", "IV", "V", "VI", "VII", "VIII", "IX", "X", "XI"];

/** Returns the ways in which owners write the names in `generation`: "VII" is also "7" and "Mk7". */
const getGenerationKeywords = (generation) =>
	generation.split(" ").flatMap((name) => {
		const number = ROMAN_NUMERALS.indexOf(name) + 1 || /^Mk(\d)$/.exec(name)?.[1];
		return number ? [ROMAN_NUMERALS[number - 1], `${number}`, `Mk${number}`] : [name];
	});

module.exports = { getGenerationKeywords };
