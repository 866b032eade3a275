/** Other spellings of a word of a make. */
export const MAKE_SYNONYMS = new Map([
	["volkswagen", ["vw"]],
	["chevrolet", ["chevy"]],
	["chery", ["chirey"]],
	["mercedes", ["mb"]],
	["bmw", ["beemer", "bimmer"]],
	["ssangyong", ["kgm"]],
	["ram", ["dodge"]],
]);

/** The Spanish and German forms of a word of a model's name. */
export const MODEL_SYNONYMS = new Map([
	["class", ["klasse", "clase"]],
	["series", ["er", "serie", "reihe"]],
]);

/** Other names under which the same body is sold or known. */
const MODEL_ALIASES = {
	"Chevrolet Aveo": ["Sail"],
	"Citroën C4 Picasso": ["C4 SpaceTourer"],
	"Citroën Grand C4 Picasso": ["Grand C4 SpaceTourer"],
	"Citroën Jumpy": ["Dispatch", "SpaceTourer"],
	"Dacia Sandero": ["Stepway"],
	"Fiat Fiorino": ["Qubo"],
	"Fiat Punto": ["Grande Punto"],
	"Ford Mustang Mach-E": ["Mach-E"],
	"Ford Transit Connect": ["Tourneo Connect"],
	"Ford Transit Courier": ["Tourneo Courier"],
	"Ford Transit Custom": ["Tourneo Custom"],
	"Land Rover Range Rover Evoque": ["Evoque"],
	"Land Rover Range Rover Velar": ["Velar"],
	"Mazda MX-5": ["Miata"],
	"Mercedes-Benz M-Class": ["ML"],
	"Mercedes-Benz V-Class": ["Vito"],
	"Mercedes-Benz Vito": ["Viano"],
	"Mini Clubman": ["Cooper Clubman", "Cooper S Clubman"],
	"Mini Cooper": ["Mini One", "Mini Hatch"],
	"Mini Countryman": ["Cooper Countryman", "Cooper S Countryman"],
	"Mitsubishi L200": ["Triton"],
	"Mitsubishi Pajero": ["Montero", "Shogun"],
	"Mitsubishi RVR": ["Outlander Sport"],
	"Nissan Qashqai": ["Rogue Sport"],
	"Peugeot Expert": ["Traveller"],
	"Peugeot Partner": ["Rifter"],
	"Renault 4 E-Tech": ["R4"],
	"Renault 5 E-Tech": ["R5"],
	"Toyota Proace": ["Proace Verso"],
	"Toyota Proace City": ["Proace City Verso"],
	"Volkswagen Golf Sportsvan": ["Sportsvan"],
	"Volkswagen Transporter": ["Multivan", "Caravelle", "California", "Bulli"],
};

const BMW_ENGINE_CODES = [14, 16, 18, 20, 23, 25, 28, 30, 35, 40, 45, 50];
const MERCEDES_ENGINE_CODES = [
	140, 150, 160, 170, 180, 200, 220, 240, 250, 280, 300, 320, 350, 400, 450, 500,
];

/** Returns a model's other names, including badges such as "320" and "C220". */
export const getAliases = (make, model) => {
	const aliases = MODEL_ALIASES[`${make} ${model}`] ?? [];
	const addBadges = (codes) => [...aliases, ...codes.map((code) => model[0] + code)];
	if (/^\d Series/.test(model)) return addBadges(BMW_ENGINE_CODES);
	return /^[A-Z]-Class/.test(model) ? addBadges(MERCEDES_ENGINE_CODES) : aliases;
};

/** The start of a model's name that does not tell it from other models. */
export const GENERIC_NAME_START =
	/^(AMG|GR|Grand?|ID\.|Land|Model|New|Plus|RS|Santa|Silver|Space|VF) /;

/** The words for each body type in the app's languages and in makers' brochures, without spaces. */
export const BODY_TYPE_WORDS = {
	hatchback: "hatchback hatch hb schragheck fliessheck",
	sedan: "sedan saloon berlina limousine limo stufenheck",
	wagon:
		"wagon stationwagon estate familiar ranchera kombi combi variant avant sw break caravan " +
		"turnier mcv grandtour sportwagen sportwagon sportswagon sportstourer sporttourer " +
		"touringsports shootingbrake tmodell",
	coupe: "coupe",
	convertible: "convertible cabrio cabriolet descapotable",
	suv: "suv crossover todoterreno gelandewagen",
	minivan: "minivan mpv monovolumen",
	van: "van furgoneta furgon kastenwagen",
	pickup: "pickup truck",
};

/** Words that say nothing about the model. "e" is the prefix of "e-208" and "ë-C4". */
export const FILLER_PATTERN =
	/^(my|the|new|car|mi|el|de|del|ano|modelo|nuevo|nueva|coche|mein|neuer?|baujahr|bj|auto|e)$/;

/** Before a model's name, these make it the name of a longer model. */
export const DERIVATIVE_PREFIX_PATTERN = /^(gran|grand|grande)$/;

/** Anywhere in a query, these name a model of another size. */
export const DERIVATIVE_PATTERN = /^(aircross|allspace|maxi|picasso|spacetourer|sportsvan|verso)$/;

/** Displacement, drive, power and counts, whose digits would otherwise match a model or a generation. */
export const SPECIFICATION_PATTERN = new RegExp(
	[
		/\b\d[.,]\d+[a-z]*/,
		/\b4x[24]\b/,
		/\b\d{4} ?ccm?\b/,
		/\b\d{2,3} ?(b?hp|ps|cv|kwh?)\b/,
		/\b\d[ -]?(doors?|dr|puertas|turer|turig|seats|seater|plazas|sitzer|speed|gang|cyl\w*|cilindros)\b/,
	]
		.map(({ source }) => source)
		.join("|"),
	"g",
);
