/** Rewrites of "MAKE|DESCRIPTION" that correct its spelling and put the model name first. */
const DESCRIPTION_REWRITES = [
	[/\|(ALL NEW|NEXT GEN|NEW(?! BEETLE)) /, "|"],
	[/^(LINCOLN|MAYBACH|POLESTAR|RAM)\|\1 /, "$1|"],
	[/\|[GH]?\d500 (EXPRESS|SAVANA)/, "|$1"],
	[/(SILVERADO|SIERRA) CLASSIC/, "$1"],
	[/(SILVERADO|SIERRA) HYBRID/, "$1 1500"],
	[/(\d500)HD/, "$1 HD"],
	[/GUILIA/, "GIULIA"],
	[/VANQUIS\b/, "VANQUISH"],
	[/PUROSANGQUE/, "PUROSANGUE"],
	[/PALASADE/, "PALISADE"],
	[/NEXOS/, "NEXO"],
	[/COUTACH/, "COUNTACH"],
	[/ARMANDA/, "ARMADA"],
	[/MECAN/, "MACAN"],
	[/COVERTIBLE/, "CONVERTIBLE"],
	[/VIBE4DR/, "VIBE 4DR"],
	[/ATLAS SPORT CROSS/, "ATLAS CROSS SPORT"],
	[/\|(AVEO|OPTRA|FORTE|RIO|SPECTRA)5/, "|$1 HATCH"],
	[/F-150 SVT/, "F-150"],
	[/^AUDI\|(S?Q6)/, "AUDI|$1 E-TRON"],
	[/(S?Q8) SPORTBACK/, "$1"],
	[/^AUDI\|A8L/, "AUDI|A8 L"],
	[/^AUDI\|ALLROAD/, "AUDI|A6 ALLROAD"],
	[/CONTINENTAL (GTC|SUPERSPORTS)/, "CONTINENTAL GT"],
	[/^BMW\|(i|iX|iX3|\d)[ -]SERIES (?=i[\dX])/, "BMW|"],
	[/^BMW\|(?=(\d)\d\d[A-Za-z])/, "BMW|$1 SERIES "],
	[/^(BMW\|\d[ -]SERIES)(.*) (GRAN (TURISMO|COUPE))/i, "$1 $3$2"],
	[/^BMW\|M (?=COUPE|ROADSTER)/, "BMW|Z4 M "],
	[/^BMW\|(X\d)M/, "BMW|$1 M"],
	[/^(CADILLAC\|\w+)-V/, "$1"],
	[/^CHEVROLET\|BOLT(?! EU?V)/, "CHEVROLET|BOLT EV"],
	[/^FERRARI\|F360/, "FERRARI|360"],
	[/^FERRARI\|(296|F12|SF90)/, "FERRARI|$1 "],
	[/^FIAT\|500C/, "FIAT|500"],
	[/^FORD\|GRAND MARQUIS/, "MERCURY|GRAND MARQUIS"],
	[/^FORD\|SHELBY/, "FORD|MUSTANG SHELBY"],
	[/^INFINITI\|(?=(EX|FX|JX|G|M)\d\d)/, "INFINITI|$1 "],
	[/^JAGUAR\|(?=(X[FJK])\S)/, "JAGUAR|$1 "],
	[/^JEEP\|TJ/, "JEEP|WRANGLER TJ"],
	[/^LAND ROVER\|EVOQUE/, "LAND ROVER|RANGE ROVER EVOQUE"],
	[/ROVER MHEV/, "ROVER"],
	[/^LEXUS\|(?!LFA)([A-Z]{2})[ -]?(\S*)/, "LEXUS|$1 $1$2"],
	[/^MAZDA\|MAZDA(SPEED)?/, "MAZDA|"],
	[/MX-30EV/, "MX-30"],
	[/MX-5/, "MX-5 MIATA"],
	[/BENZ\|AMG GLS/, "BENZ|GLS AMG"],
	[/BENZ\|GT /, "BENZ|AMG GT "],
	[/BENZ\|S6[05]0 MAYBACH/, "BENZ|MAYBACH S"],
	[/BENZ\|MAYBACH S\b/, "BENZ|MAYBACH S CLASS"],
	[/BENZ\|(?=([BCEGRS])\d\d)/, "BENZ|$1 CLASS "],
	[/BENZ\|ML/, "BENZ|M CLASS ML"],
	[/BENZ\|(?=([A-Z]{2,3})\d\d)/, "BENZ|$1 "],
	[/BENZ\|GLE (?=.+COUPE)/, "BENZ|GLE COUPE "],
	[/BENZ\|CLS-CLASS/, "BENZ|CLS"],
	[/^MINI\|(?=.*(CLUBMAN|CLUBVAN|COUNTRYMAN|PACEMAN|ROADSTER))/, "MINI|$1 "],
	[/^MINI\|(?=\d DOOR|CONVERTIBLE|COUPE|JOHN)/, "MINI|COOPER "],
	[/^PONTIAC\|G3 WAVE/, "PONTIAC|G3"],
	[/^SRT\|/, "DODGE|"],
	[/^SUBARU\|(B9|XV) /, "SUBARU|"],
	[/^VOLKSWAGEN\|(GTI|e-GOLF)/, "VOLKSWAGEN|GOLF $1"],
	[/^VOLKSWAGEN\|CC/, "VOLKSWAGEN|PASSAT CC"],
	[/^VOLVO\|([SV]\d0)R/, "VOLVO|$1"],
];

/** Names that have several words or an irregular case, beyond those of the European sources. */
const MODEL_NAMES = {
	AUDI: "A4 allroad, A6 allroad, Q8 e-tron, RS 3, RS 4, RS 5, RS 6, RS 7, RS Q8, RS e-tron GT, S6 e-tron, SQ6 e-tron, SQ8 e-tron",
	BMW: "2 Series Gran Coupé, 3 Series Gran Turismo, 6 Series Gran Coupé, 8 Series Gran Coupé",
	BUICK: "LaCrosse, LeSabre, Park Avenue",
	CADILLAC: "DeVille, Escalade ESV, Escalade EXT, Escalade IQ, Escalade IQL",
	CHEVROLET:
		"Blazer EV, Bolt EUV, City Express, Malibu Maxx, Silverado 1500, Silverado 2500, Silverado 3500, Silverado EV, TrailBlazer EXT",
	CHRYSLER: "Grand Caravan, Town & Country",
	DODGE: "Grand Caravan, Ram 1500, Ram 2500, Ram 3500, Ram SRT-10, SX 2.0",
	FERRARI: "LaFerrari, Daytona SP3, 849 Testarossa",
	FORD: "Crown Victoria, Expedition Max, Explorer Sport Trac, F-150 Raptor",
	GMC: "Envoy XL, Envoy XUV, Hummer EV, Sierra 1500, Sierra 2500, Sierra 3500, Sierra EV, Yukon XL",
	HONDA: "Fit",
	HUMMER: "H2 SUT",
	HYUNDAI: "Elantra GT, Elantra Touring, Santa Fe Sport, Santa Fe XL",
	JEEP: "Grand Cherokee L, Grand Wagoneer, Grand Wagoneer L, Wagoneer L, Wagoneer S",
	LINCOLN: "Mark LT, Navigator L, Town Car",
	LOTUS: "3-Eleven",
	MASERATI: "GranCabrio, GranSport, GT2 Stradale, MCPura",
	MAZDA: "CX-70, CX-90",
	"MERCEDES-BENZ": "GLE Coupé, Maybach GLS, Maybach S-Class",
	MERCURY: "Grand Marquis",
	MITSUBISHI: "Mirage G4",
	NISSAN: "Versa Note",
	PONTIAC: "Grand Am, Grand Prix",
	RAM: "ProMaster, ProMaster City",
	SATURN: "Ion, Vue",
	SUZUKI: "Grand Vitara",
	TOYOTA: "Corolla iM, GR Corolla, GR Supra, Prius c, Prius v, 4Runner",
	VINFAST: "VF 7, VF 9",
	VOLKSWAGEN: "Atlas Cross Sport, City Golf, City Jetta",
};

/** A pickup's cab is part of its name, because it changes the length. */
const CAB_NAMES = [
	// These models have only one cab.
	[/^(AVALANCHE|ESCALADE|SSR|H2|BAJA|MARK LT)/, null],
	[/SUPER ?CREW/, "SuperCrew"],
	[/SUPER ?CAB/, "SuperCab"],
	[/CREW ?MAX/, "CrewMax"],
	[/CREW/, "Crew Cab"],
	[/MEGA/, "Mega Cab"],
	[/QUAD/, "Quad Cab"],
	[/DOUBLE/, "Double Cab"],
	[/ACCESS/, "Access Cab"],
	[/KING CAB/, "King Cab"],
	[/CLUB/, "Club Cab"],
	[/XTRA/, "XtraCab"],
	[/EXT(ENDED)?\.? CAB/, "Extended Cab"],
	[/REG(ULAR)?\.? CAB|SINGLE CAB/, "Regular Cab"],
];

/** Words of a description that state the body type more exactly than the source's column. */
const BODY_TYPE_PATTERNS = [
	[/CONVERTIBLE|CABRIO|ROADSTER|SP[IY]DER|VOLANTE|BOXSTER|DROPHEAD|CASCADA/, "convertible"],
	[
		/EXPRESS|SAVANA|TRANSIT|PROMASTER|SPRINTER|METRIS|ECONOLINE|^E-\d50|^NV\d|^ASTRO|^SAFARI/,
		"van",
	],
	[
		/MINIVAN|CARAVAN|^(TOWN &|SIENNA|ODYSSEY|SEDONA|CARNIVAL|QUEST|UPLANDER|VENTURE|MONTANA|FREESTAR)/,
		"minivan",
	],
	[/AVANT\b|ALLROAD|ALLTRACK|SPORT ?WAG[EO]N|SPORTCOMBI|^V[5679]0\b/, "wagon"],
	[/AVALANCHE|ESCALADE EXT|RIDGELINE|GLADIATOR|SANTA CRUZ|^H3T|\bSUT\b|^R1T|CYBERTRUCK/, "pickup"],
	[/^(SILVERADO|SIERRA|COLORADO|CANYON)/, "pickup"],
	[/^(MONTERO|CROSSTREK|GL[CE] )/, "suv"],
	[/HATCH/, "hatchback"],
	[/SEDAN/, "sedan"],
];

/** Badges that owners type as part of the name: "330i", "C300", "GTI". */
const KEYWORD_PATTERN =
	/\b([A-Z]{1,3}\d{2,3}[a-zH]?|\d{3}[a-z]{1,2}|ABARTH|AMG|AVANT|ALLTRACK|CARRERA|DENALI|ECONOLINE|GTI|HYBRID|MIATA|RAPTOR|RUBICON|SHELBY|SPORTBACK|STI|UNLIMITED|WRX)\b/g;

/** Rows that are no consumer model, or that the source notes list as wrong without a flag. */
const isExcludedRow = ({ make, model, widthMm }) =>
	/POLICE/.test(model) || (make === "TESLA" && /^MODEL Y/.test(model) && widthMm >= 1980);

module.exports = {
	BODY_TYPE_PATTERNS,
	CAB_NAMES,
	DESCRIPTION_REWRITES,
	KEYWORD_PATTERN,
	MODEL_NAMES,
	isExcludedRow,
};
