/** Strokes on a grid 4 wide and 6 high: each word is a polyline, each pair of digits a point. */
const GLYPHS = {
	0: "100105163645413010",
	1: "152620",
	2: "05163645440040",
	3: "05163645443323 334241301001",
	4: "260242 3430",
	5: "460604344341301001",
	6: "36160501103041423303",
	7: "064610",
	8: "13040516364544331302011030414233",
	9: "10304145361605041343",
	A: "002640 1232",
	B: "000636453342413000 0333",
	C: "4536160501103041",
	D: "00063645413000",
	E: "46060040 0333",
	F: "460600 0333",
	G: "461605011040 404323",
	H: "0006 4046 0343",
	I: "2026 1030 1636",
	K: "0006 461340",
	L: "060040",
	M: "0006224640",
	O: "100105163645413010",
	P: "00063645443303",
	R: "00063645443303 2340",
	S: "46160504423000",
	T: "0646 2620",
	U: "060110304146",
	Z: "06460040",
	"←": "4303 250321",
	"→": "0343 254321",
};
const GLYPH_HEIGHT = 6;
const GLYPH_WIDTH = 4;
const GLYPH_ADVANCE = 6.4;
const STROKE_RADIUS = 0.55;

/** Adds `text`, centered on the point `center`, to a wall that faces -y. */
export const addLettering = (builder, text, center, heightM, surface) => {
	const scale = heightM / GLYPH_HEIGHT;
	Array.from(text).forEach((letter, letterIndex) => {
		const originU = (letterIndex - (text.length - 1) / 2) * GLYPH_ADVANCE - GLYPH_WIDTH / 2;
		const getPoint = (u, v) => [
			center[0] + (originU + u) * scale,
			center[1],
			center[2] + (v - GLYPH_HEIGHT / 2) * scale,
		];
		for (const polyline of GLYPHS[letter].split(" ")) {
			for (let index = 0; index < polyline.length - 2; index += 2) {
				const [u1, v1, u2, v2] = Array.from(polyline.slice(index, index + 4), Number);
				const radiusRatio = STROKE_RADIUS / Math.hypot(u2 - u1, v2 - v1);
				const du = (u2 - u1) * radiusRatio;
				const dv = (v2 - v1) * radiusRatio;
				builder.addPolygon(
					[
						getPoint(u1 - 0.7 * du + dv, v1 - 0.7 * dv - du),
						getPoint(u2 + 0.7 * du + dv, v2 + 0.7 * dv - du),
						getPoint(u2 + 0.7 * du - dv, v2 + 0.7 * dv + du),
						getPoint(u1 - 0.7 * du - dv, v1 - 0.7 * dv + du),
					],
					surface,
				);
			}
		}
	});
};
