import { describeMarkerSetup, describeSupervision } from "../../captions/practiceLayoutText";
import { DEFAULT_CAR } from "../../catalog/cars";
import { LANGUAGES } from "../../locales";
import { buildScenarioLayout, MANEUVERS } from "../../simulation";
import { getPracticeMarkers } from "../../simulation/layout/practiceMarkers";
import { createScenario } from "./support/cases";
import { createFormat } from "./support/format";

const CAR = { ...DEFAULT_CAR, lengthMm: 4200, widthMm: 1800 };

const buildLayout = (choices) => buildScenarioLayout(createScenario(choices), CAR);

test.each([
	[{ maneuverId: "parallel-right-three" }, [0, 6], [0, 1.98]],
	[{ maneuverId: "parallel-left-three" }, [0, 6], [-1.98, 0]],
	[{ maneuverId: "parallel-right-three", roadTestId: "us-pa" }, [0, 7.315], [0, 2.438]],
	[{ maneuverId: "perpendicular-right-reverse" }, [-1.4, 1.4], [-5, 0]],
])("the markers of %j stand at x %j and y %j", (choices, xValues, yValues) => {
	const expectedPoints = xValues.flatMap((x) =>
		yValues.map((y) => ({ x: expect.closeTo(x), y: expect.closeTo(y), z: 0 })),
	);

	expect(getPracticeMarkers(buildLayout(choices)).points).toEqual(
		expect.arrayContaining(expectedPoints),
	);
});

test.each(Object.keys(LANGUAGES))("every maneuver has a whole layout card in %s", (language) => {
	const format = createFormat(language);
	const rows = MANEUVERS.map(({ id }) => buildLayout({ maneuverId: id })).flatMap((layout) => [
		...describeMarkerSetup(layout, getPracticeMarkers(layout).box, format),
		...describeSupervision(layout, format),
	]);

	for (const { title, description } of rows)
		expect(`${title} ${description}`).not.toMatch(/undefined|null|false|NaN|practiceLayout/);
});
