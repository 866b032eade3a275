import * as fc from "fast-check";
import { CAR_MODELS } from "../../catalog/carCatalog";
import { searchCarModels } from "../../catalog/carSearch";

const getName = ({ make, model }) => `${make} ${model}`;

test.each([
	["Volkswagen Golf", ["golf", "GOLF Volkswagen", "  vw   golf ", "volkswagon golf", "vw gol"]],
	["Mazda CX-30", ["cx30", "CX-30", "mazda cx 30"]],
	["Mazda 3", ["mazda3", "mazda 3"]],
	["Honda CR-V", ["crv", "honda cr v", "hinda cr-v"]],
	["Škoda Octavia", ["skoda octavia", "Škoda Oktavia"]],
	["Citroën C3", ["citroen c3", "c3 citroën"]],
	["Chevrolet Malibu", ["chevy malibu"]],
	["Toyota Corolla", ["toyota corola", "toyoat corolla", "corrolla"]],
	["Ford Focus", ["fort focus"]],
	["Ford F-150", ["f150", "ford f 150"]],
	["BMW 3 Series", ["bmw 3 series", "3er bmw", "bmw serie 3", "bmw 330i"]],
	["Mercedes-Benz A-Class", ["mercedes a class", "A-Klasse", "mercedes clase a"]],
	["Peugeot 2008", ["peugeot 2008"]],
	["Vauxhall Corsa", ["vauxhall corsa"]],
	["Opel Corsa", ["opel corsa"]],
	["Volkswagen ID.4", ["id4", "vw id.4"]],
])("%s is the first result of %j", (expectedName, queries) => {
	const firstNames = queries.map((query) => getName(searchCarModels(query)[0] ?? {}));

	expect(firstNames).toEqual(queries.map(() => expectedName));
});

test.each(["2016 opel corsa", "opel corsa 2016", "opel corsa e"])(
	"%j finds that generation",
	(query) => {
		expect(searchCarModels(query)[0]).toMatchObject({ model: "Corsa", yearFrom: 2014 });
	},
);

test("no keystroke on the way to a car empties the results", () => {
	const query = "Toyota RAV4 2019";
	for (let length = 1; length <= query.length; length += 1) {
		expect(searchCarModels(query.slice(0, length)).map(getName)).toContain("Toyota RAV4");
	}
});

test("the camera is on by default from model year 2019", () => {
	const queries = ["honda cr-v 2018", "honda cr-v 2019", "golf 7", "golf 8"];

	expect(queries.map((query) => searchCarModels(query)[0].hasCamera)).toEqual([
		false,
		true,
		false,
		true,
	]);
});

test.each(["", "  ", "-", "🚗", "xyzzy", "toyota golf", "tesla 1990", "constructor"])(
	"%j has no results",
	(query) => expect(searchCarModels(query)).toEqual([]),
);

test("every model is found by its full name", () => {
	const names = [...new Set(CAR_MODELS.map(getName))];

	expect(names.filter((name) => !searchCarModels(name).map(getName).includes(name))).toEqual([]);
});

test("any text gives an array", () => {
	const anyText = fc.string({ unit: "binary" });

	fc.assert(
		fc.property(anyText, (query) => Array.isArray(searchCarModels(query))),
		{ seed: 1 },
	);
});
