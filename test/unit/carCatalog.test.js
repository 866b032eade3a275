import { BODY_STYLES } from "../../simulation/body";
import { CAR_MODELS } from "../../catalog/carCatalog";
import { getDimensionLimits, getWheelbaseMm } from "../../catalog/cars";

test("the catalog has at least 2,000 distinct generations, not counting Vauxhall's", () => {
	expect(CAR_MODELS.filter(({ make }) => make !== "Vauxhall").length).toBeGreaterThanOrEqual(2000);
	expect(new Set(CAR_MODELS.map(({ id }) => id)).size).toBe(CAR_MODELS.length);
});

test.each([
	["has a known body style", ({ bodyStyle }) => BODY_STYLES.includes(bodyStyle)],
	[
		"has ordered years",
		({ yearFrom, yearTo }) => yearFrom > 1950 && (yearTo ?? yearFrom) >= yearFrom,
	],
	["has a plausible length", ({ lengthMm }) => lengthMm >= 2500 && lengthMm <= 7500],
	["has a width without mirrors", ({ widthMm }) => widthMm >= 1450 && widthMm <= 2200],
	[
		"has no trim code in its name",
		({ model }) => !/\b(\dDR|[AFR4]WD|P\/U|Klasse|\der)\b/.test(model),
	],
])("every catalog car %s", (_, isValid) => {
	expect(CAR_MODELS.filter((car) => !isValid(car))).toEqual([]);
});

test("a catalog value widens the custom range", () => {
	expect(getDimensionLimits("lengthMm")).toEqual({ min: 3000, max: 6000 });
	expect(getDimensionLimits("lengthMm", { lengthMm: 6350 })).toEqual({ min: 3000, max: 6350 });
	expect(getDimensionLimits("widthMm", { widthMm: 1480 })).toEqual({ min: 1480, max: 2200 });
});

test("a small correction keeps the catalog's wheelbase, and a large one scales it", () => {
	const catalogCar = { lengthMm: 6000, wheelbaseMm: 4000 };

	expect(getWheelbaseMm(5900, catalogCar)).toBe(4000);
	expect(getWheelbaseMm(3000, catalogCar)).toBe(2000);
	expect(getWheelbaseMm(4200)).toBe(2520);
});
