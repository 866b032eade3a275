import * as fc from "fast-check";
import { CAR_MODELS } from "../../catalog/carCatalog";
import { searchCarModels } from "../../catalog/carSearch";
import { getMarket, getRegionalMarket } from "../../catalog/markets";
import { findSearchResults } from "../../catalog/searchResults";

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

test.each(["Toyota RAV4 2019", "rav4 2.5 hybrid xle awd 2019"])(
	"no keystroke on the way to %j loses the car",
	(query) => {
		for (let length = 1; length <= query.length; length += 1) {
			expect(searchCarModels(query.slice(0, length)).map(getName)).toContain("Toyota RAV4");
		}
	},
);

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

const TRIM_TEXTS = [
	"LE",
	"2.0 TDI Comfortline",
	"Limited AWD",
	"5-door 150 hp automatic",
	"4x4 V6",
];

test("no trim after a model's full name changes the first result's model", () => {
	const names = [...new Set(CAR_MODELS.map(getName))];
	const getFirstName = (query) => getName(searchCarModels(query)[0] ?? {});
	const isChangedByTrim = (name, index) =>
		getFirstName(`${name} ${TRIM_TEXTS[index % TRIM_TEXTS.length]}`) !== getFirstName(name);

	expect(names.filter(isChangedByTrim)).toEqual([]);
});

test.each(["201", "2019", "2019 t", "suv", "toyota suv"])("%j includes the RAV4", (query) => {
	expect(searchCarModels(query).map(getName)).toContain("Toyota RAV4");
});

test.each([
	["toyota corolla le 2020", { model: "Corolla", bodyType: "sedan", lengthMm: 4620 }],
	["vw golf variant", { model: "Golf", bodyType: "wagon" }],
	["golf 1.6 tdi 2015", { model: "Golf", bodyType: "hatchback", yearFrom: 2012 }],
	["golf 1.6 tdi", { model: "Golf", yearFrom: 2019 }],
	["golf 5 door", { model: "Golf", yearFrom: 2019 }],
	["seat león st fr 2017", { model: "Leon", bodyType: "wagon", yearFrom: 2013 }],
	["mercedes a-class 2016", { model: "A-Class", yearFrom: 2012 }],
	["mercedes c220 cdi 2012", { model: "C-Class", yearFrom: 2007 }],
	["bmw 118d", { model: "1 Series" }],
	["Ford F-150 SuperCrew 2025", { model: "F-150 SuperCrew" }],
	["f150 xlt 2018", { model: "F-150 SuperCrew" }],
	["f150 raptor 2022", { model: "F-150 Raptor SuperCrew" }],
	["ford mustang gt", { model: "Mustang" }],
	["audi a3 e-tron", { model: "A3" }],
	["2008 peugeot 207", { model: "207" }],
	["05 corolla", { model: "Corolla", yearFrom: 2000 }],
	["civic ’08 sedan", { model: "Civic", yearFrom: 2006 }],
	["vw t6 multivan", { model: "Transporter" }],
	["fiesta mk7 zetec", { model: "Fiesta", yearFrom: 2008 }],
	["ford ka+", { model: "Ka+" }],
	["kia sportage 2", { model: "Sportage" }],
	["wolksvagen polo", { model: "Polo" }],
	["mein golf 6 baujahr 2010", { model: "Golf", yearFrom: 2008 }],
])("%j finds %j first", (query, expectedCar) => {
	expect(searchCarModels(query)[0]).toMatchObject(expectedCar);
});

test.each([
	["peugeot 206", "206"],
	["mercedes a-class 2016", "A-Class"],
	["2008 civic", "Civic"],
	["hyundai santa cruz sel", "Santa Cruz"],
	["kia k3", "K3"],
])("%j matches only the %s", (query, expectedModel) => {
	expect(new Set(searchCarModels(query).map(({ model }) => model))).toEqual(
		new Set([expectedModel]),
	);
});

test.each([
	["hyundai tucson 2023", "DE", 4500],
	["hyundai tucson 2023", null, 4500],
	["hyundai tucson 2023", "US", 4630],
	["kia sportage", "ES", 4520],
	["kia sportage", "MX", 4660],
	["honda civic 2018", "GB", 4520],
	["honda civic 2018", "CA", 4630],
	["aveo 2014", "ES", 4040],
	["aveo 2014", "MX", 4310],
])("%j in region %s finds the version of %i mm first", (query, regionCode, lengthMm) => {
	expect(searchCarModels(query, getMarket(regionCode))[0].lengthMm).toBe(lengthMm);
});

test("only a model with another size elsewhere has a regional version", () => {
	const getRegionalMarkets = (query) => searchCarModels(query).map(getRegionalMarket);

	expect(getRegionalMarkets("tucson 2023")).toEqual([undefined, "northAmerica"]);
	expect(getRegionalMarkets("acura rdx 2023")).toEqual([undefined]);
});

test.each([
	["peugeot 205", "Peugeot 208"],
	["mercedes t-class", "Mercedes-Benz A-Class"],
	["fiat grande panda", "Fiat Panda"],
	["vw caddy maxi", "Volkswagen Caddy"],
	["vw gol 2015", "Volkswagen Golf"],
	["opel manta gt", "Opel GT"],
	["golf 3", "Volkswagen Golf"],
	["renault duster", "Dacia Duster"],
	["toyota corolla 1985", "Toyota Corolla"],
])("%j is not listed, and the %s is only a near match", (query, expectedName) => {
	const { hasMatches, cars } = findSearchResults(query);

	expect(hasMatches).toBe(false);
	expect(getName(cars[0])).toBe(expectedName);
});

test("near matches start with the nearest year", () => {
	expect(findSearchResults("opel corsa 1985").cars[0].yearFrom).toBe(1993);
});

test.each(["tsuru gs", "dodge attitude", "ram 700", "batmobile", ""])(
	"%j has no near match either",
	(query) => expect(findSearchResults(query)).toEqual({ hasMatches: false, cars: [] }),
);

test.each([
	["kia ceed sw 2021", "wagon"],
	["seat leon familiar 2012", undefined],
	["vw golf variant 2023", "wagon"],
	["vw golf variant 2016", undefined],
	["bmw 4 series gran coupe", undefined],
	["vw golf", undefined],
])("the missing body type of %j is %s", (query, expectedBodyType) => {
	expect(findSearchResults(query)).toMatchObject({
		hasMatches: true,
		missingBodyType: expectedBodyType,
	});
});
