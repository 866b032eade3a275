import { normalizeText } from "../../utils/text";
import {
	BODY_TYPE_WORDS,
	DERIVATIVE_PATTERN,
	DERIVATIVE_PREFIX_PATTERN,
	FILLER_PATTERN,
	SPECIFICATION_PATTERN,
} from "./searchVocabulary";

/** A mask must fit an element of a Uint16Array. */
const MAX_TOKEN_COUNT = 16;
const MAX_SPAN_TOKEN_COUNT = 6;
const YEAR_PATTERN = /^(19[5-9]|20[0-3])\d$/;
/** "05 corolla", "civic '18" */
const SHORT_YEAR_PATTERN = /^[0-29]\d(?= \S)|['‘’]\d\d\b/;
const PARTIAL_YEAR_PATTERN = /^(1|2|19[5-9]?|20[0-3]?)$/;
const GENERATION_PATTERN = /^((mk)?\d|i{2,3}|iv|vi{1,3})$/;

const BODY_TYPES_BY_WORD = new Map(
	Object.entries(BODY_TYPE_WORDS).flatMap(([bodyType, words]) =>
		words.split(" ").map((word) => [word, bodyType]),
	),
);

const normalizeName = (text) => normalizeText(text).replace(/ß/g, "ss").replace(/\+/g, " plus ");

const splitTokens = (text) => text.match(/[a-z]+|\d+/g) ?? [];

/** Returns the runs of letters and of digits in `name`: "CX-30" and "cx30" give the same. */
export const tokenizeName = (name) => splitTokens(normalizeName(name));

const expandShortYear = (text) => {
	const digits = text.slice(-2);
	return ` ${digits < 50 ? 20 : 19}${digits}`;
};

const tokenizeQuery = (text) =>
	normalizeName(text)
		.replace(SPECIFICATION_PATTERN, " ")
		.replace(SHORT_YEAR_PATTERN, expandShortYear)
		.split(/[^a-z\d]+/)
		.flatMap((word) =>
			splitTokens(word).map((token, index, tokens) => ({
				text: token,
				startsWord: index === 0,
				endsWord: index === tokens.length - 1,
			})),
		)
		.slice(0, MAX_TOKEN_COUNT);

/** Returns every run of consecutive tokens, joined, so that spacing never matters. */
const getSpans = (tokens) =>
	tokens.flatMap((firstToken, start) => {
		let text = "";
		let isInOneWord = firstToken.startsWord;
		return tokens.slice(start, start + MAX_SPAN_TOKEN_COUNT).map((token, offset) => {
			text += token.text;
			isInOneWord &&= offset === 0 || !token.startsWord;
			return {
				text,
				mask: ((2 << offset) - 1) << start,
				endsWord: token.endsWord,
				isWord: isInOneWord && token.endsWord,
				isLast: start + offset === tokens.length - 1,
			};
		});
	});

export const joinMasks = (spans) => spans.reduce((result, { mask }) => result | mask, 0);

/**
 * Returns what can be told about a typed query without the catalog. In each mask, bit n stands for
 * the query's token n. The tokens of `optionalMask` need not occur in a car's name.
 */
export const parseCarQuery = (queryText) => {
	const tokens = tokenizeQuery(queryText);
	const spans = getSpans(tokens);
	const words = spans.filter(({ isWord }) => isWord);
	const findWords = (pattern) => words.filter(({ text }) => pattern.test(text));

	const tokenSpans = tokens.map((token, index) => ({ ...token, mask: 1 << index }));
	const years = tokenSpans.filter(({ text }) => YEAR_PATTERN.test(text));
	// The list must not go empty while the year is being typed.
	const partialYears = findWords(PARTIAL_YEAR_PATTERN).filter(({ isLast }) => isLast);
	const bodySpans = spans.filter(({ text }) => BODY_TYPES_BY_WORD.has(text));

	return {
		tokens: tokenSpans,
		spans,
		words,
		years,
		bodyWord: bodySpans[0]?.text,
		bodyType: BODY_TYPES_BY_WORD.get(bodySpans[0]?.text),
		tokenMask: joinMasks(tokenSpans),
		yearMask: joinMasks(years),
		wordStartMask: joinMasks(tokenSpans.filter(({ startsWord }) => startsWord)),
		optionalMask: joinMasks([
			...years,
			...partialYears,
			...bodySpans,
			...findWords(FILLER_PATTERN),
		]),
		generationMask: joinMasks(findWords(GENERATION_PATTERN)),
		derivativeMask: joinMasks(findWords(DERIVATIVE_PATTERN)),
		derivativePrefixMask: joinMasks(findWords(DERIVATIVE_PREFIX_PATTERN)),
	};
};

export const countTokens = (mask) => (mask === 0 ? 0 : 1 + countTokens(mask & (mask - 1)));

/** Returns the first year of `query` that is not in `nameMask`, as the "2008" of a Peugeot is. */
export const getQueryYear = (query, nameMask) => {
	const token = query.years.find(({ mask }) => !(mask & nameMask));
	return token && Number(token.text);
};
