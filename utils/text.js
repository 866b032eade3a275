/** Returns `text` in lowercase and without accents. */
export const normalizeText = (text) =>
	text
		.normalize("NFD")
		.replace(/[\u0300-\u036f]/g, "")
		.toLowerCase();

export const joinSentences = (...sentences) => sentences.filter(Boolean).join(" ");
