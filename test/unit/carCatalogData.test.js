import path from "node:path";
import { CAR_MODELS, getGenerations } from "../../catalog/carCatalog";
import { searchCarModels } from "../../catalog/carSearch";
import { applyCorrections, readCorrections } from "../../scripts/carCatalog/corrections";
import { findSuspectGenerations } from "../../scripts/carCatalog/plausibility";
import { readCsv } from "../../scripts/carCatalog/sourceRows";
import { readSupplementRows } from "../../scripts/carCatalog/supplement";

const BUILD_DIRECTORY = path.resolve(__dirname, "../../scripts/carCatalog");
const SOURCE_PATTERN = /^(https?:\/\/\S+|(cvs_vpic|rdw|wikidata)\.csv)$/;

/** The generations that fail a check and stay, by the model-written reason. */
const ACCEPTED_SUSPECTS = {
	"a wide-body version": [
		"Chevrolet Corvette 2006 4460x1930",
		"Chevrolet Corvette 2023 4680x2020",
		"Ford Bronco 2021 4590x2020",
		"Mercedes-Benz G-Class 2019 4620x1980",
		"Porsche 911 2020 4540x1900",
		"Subaru Impreza 2008 4410x1800",
		"Subaru Impreza 2011 4580x1800",
	],
	"a coupe that is wider than the sedan": [
		"Cadillac ATS 2015 4680x1850",
		"Honda Accord 2005 4770x1810",
		"Infiniti G 2005 4650x1820",
	],
	"a new generation that is wider than the old one": [
		"Ford Focus 2004 4400x1840",
		"Jeep Wrangler 2007 4220x1870",
		"Opel Astra 2004 4250x1750",
		"Opel Combo 2011 4390x1830",
		"Ram 1500 Quad Cab 2019 5820x2080",
		"Rolls-Royce Ghost 2020 5550x2000",
		"Vauxhall Astra 2004 4250x1750",
		"Vauxhall Combo 2011 4390x1830",
	],
	"a width that a second source confirms": [
		"Chevrolet Tahoe 2015 5179x2045",
		"Chrysler PT Cruiser 2000 4290x1748",
		"Fiat Multipla 1998 3990x1870",
		"Smart Fortwo 2014 2740x1670",
	],
};

test("every generation passes the plausibility checks or has a reason not to", () => {
	const suspectNames = findSuspectGenerations(CAR_MODELS).map(({ name }) => name);

	expect(suspectNames.sort()).toEqual(Object.values(ACCEPTED_SUSPECTS).flat().sort());
});

test.each([
	["vw transporter 2010", { lengthMm: 4890, wheelbaseMm: 3400 }, /implausible size/],
	["jaguar i-pace", { widthMm: 2139 }, /implausible size/],
	["toyota highlander 2010", { widthMm: 1710 }, /unusual width/],
	["honda civic sedan 2018", { widthMm: 1880 }, /same chassis/],
	["seat ibiza 2012", { widthMm: 1850 }, /adjacent generation/],
])("the checks flag a %s with %j", (query, wrongFigures, problemPattern) => {
	const wrongCar = { ...searchCarModels(query)[0], ...wrongFigures };
	const siblings = getGenerations(wrongCar).filter(({ id }) => id !== wrongCar.id);

	const [suspect] = findSuspectGenerations([wrongCar, ...siblings]);

	expect(suspect.name).toContain(`${wrongCar.lengthMm}x${wrongCar.widthMm}`);
	expect(suspect.problem).toMatch(problemPattern);
});

test.each([
	["Highlander", 2010, 1910],
	["500e", 2024, 1680],
	["Civic", 2019, 1799],
	["I-Pace", 2021, 1900],
	["Range Rover Velar", 2021, 1930],
	["E-Pace", 2021, 1900],
	["GLE", 2022, 1947],
])("every %s of %i is %i mm wide", (model, year, expectedWidthMm) => {
	const cars = searchCarModels(`${model} ${year}`).filter((car) => car.model === model);

	expect(cars).not.toEqual([]);
	for (const { widthMm } of cars) expect(widthMm).toBeCloseTo(expectedWidthMm, -1);
});

test("each body of the 2003–2015 Transporter has its own wheelbase", () => {
	expect(searchCarModels("vw transporter 2010")).toMatchObject([
		{ lengthMm: 4890, wheelbaseMm: 3000 },
		{ lengthMm: 5290, wheelbaseMm: 3400 },
	]);
});

test.each([
	["seat león 2016", 4263, 1816],
	["seat leon 2022", 4368, 1800],
	["seat ibiza 2012", 4051, 1694],
	["fiat panda 2015", 3653, 1643],
	["renault clio III", 3986, 1707],
	["peugeot 206", 3835, 1650],
	["mercedes a-class 2016", 4300, 1781],
	["nissan np300 2022", 5260, 1850],
	["nissan march 2022", 3827, 1665],
	["chevrolet aveo 2021", 4300, 1735],
	["chevrolet aveo 2024", 4490, 1695],
	["chevrolet onix 2023", 4474, 1730],
	["kia k3 2024", 4545, 1765],
	["hyundai grand i10 2022", 3805, 1680],
	["renault kwid 2021", 3678, 1580],
])("%j measures %i × %i mm", (query, lengthMm, widthMm) => {
	expect(searchCarModels(query)[0]).toMatchObject({ lengthMm, widthMm });
});

test("every supplement row and corrected figure cites a source", () => {
	const rows = [
		...readCsv(BUILD_DIRECTORY, "supplement.csv"),
		...readCorrections().filter(({ correctMm }) => correctMm),
	];

	expect(rows.filter(({ source }) => !SOURCE_PATTERN.test(source))).toEqual([]);
});

test("the catalog was built from the current supplement and corrections", () => {
	for (const { make, model, lengthMm, widthMm, wheelbaseMm } of readSupplementRows()) {
		expect(getGenerations({ make, model })).toContainEqual(
			expect.objectContaining({ make, model, lengthMm, widthMm, wheelbaseMm }),
		);
	}
	expect(applyCorrections(CAR_MODELS, readCorrections())).toEqual(CAR_MODELS);
});
