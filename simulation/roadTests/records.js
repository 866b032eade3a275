// No source was complete. `assumed` marks what a rule takes from none of them: its "limit", its
// "grade" or the whole "rule". docs/road-tests.md gives the reasons.

/**
 * @typedef {object} RoadTest
 * @property {string} id
 * @property {string[]} regionCodes ISO 3166 codes of the devices that are offered it first.
 * @property {"left" | "right" | null} trafficSide Null for either.
 * @property {{ street: Task, lot?: Task }} tasks By site type.
 * @property {boolean} [isAidRuleAssumed] No source says whether cameras and sensors are allowed.
 * @property {object} [defaultTestCenter] Present when `scenario.testCenter` sets the size and limits.
 * @property {{ url: string, isAuthority?: boolean }[]} sources
 *
 * @typedef {object} Task
 * @property {string[]} families
 * @property {import("../situations").Situation & { isAssumed?: boolean }} site
 * @property {import("../rules/ruleSets").RuleSet} rules
 */
import { SITUATION_RECORDS } from "../situations";

const { cones, markedSpot, singleCar } = SITUATION_RECORDS;

const FOOT_M = 0.3048;

const limitTo = (max, grade, assumed) => ({ max, grade, ...(assumed && { assumed }) });

const forbid = (grade, assumed) => limitTo(0, grade, assumed);

/** No source gives a figure for "parallel". */
const limitAngle = (grade, assumed = "limit") => limitTo(5, grade, assumed);

const MARKED_BOX = { ...cones, ...markedSpot, isCentered: true };
const BAY_BETWEEN_CARS = { isAssumed: true };

const GERMAN_RULES = {
	completion: forbid("task"),
	angle: limitAngle("task"),
	corrections: limitTo(2, "task"),
	signals: forbid("task", "grade"),
	observation: forbid("task"),
	curbStrike: forbid("task"),
	obstacleContact: forbid("immediate"),
};

const BRITISH_RULES = {
	completion: forbid("serious"),
	angle: { ...limitAngle("driving", "rule"), severe: limitTo(10, "serious") },
	movements: { ...limitTo(3, "driving", "limit"), severe: limitTo(7, "serious") },
	signals: forbid("driving", "rule"),
	observation: { ...forbid("driving", "grade"), severe: limitTo(2, "serious") },
	curbTouch: forbid("driving", "grade"),
	curbStrike: forbid("serious", "grade"),
	obstacleContact: forbid("serious"),
};

const SPANISH_RULES = {
	completion: forbid("eliminatory"),
	angle: limitAngle("minor"),
	time: limitTo(120, "minor", "grade"),
	signals: forbid("minor"),
	observation: forbid("minor"),
	curbStrike: forbid("eliminatory", "rule"),
	obstacleContact: forbid("eliminatory", "rule"),
};

const NEW_SOUTH_WALES_RULES = {
	completion: forbid("task", "grade"),
	angle: limitAngle("task", "rule"),
	directionChanges: limitTo(4, "task", "grade"),
	signals: forbid("marked", "rule"),
	observation: forbid("marked", "grade"),
	curbTouch: forbid("marked"),
	curbStrike: forbid("immediate"),
	obstacleContact: forbid("immediate"),
};

/** @type {RoadTest[]} The first one serves every region without a test of its own. */
export const ROAD_TESTS = [
	{
		id: "cones",
		regionCodes: ["US", "CA"],
		trafficSide: null,
		isAidRuleAssumed: true,
		defaultTestCenter: {
			lengthMm: 7620,
			widthMm: 2134,
			curbDistanceMm: 457,
			movementCount: null,
			timeLimitS: null,
		},
		tasks: {
			street: {
				families: ["parallel"],
				site: MARKED_BOX,
				rules: {
					insideSpot: forbid("task", "grade"),
					completion: forbid("task", "grade"),
					angle: limitAngle("task", "rule"),
					signals: forbid("marked", "rule"),
					observation: forbid("marked", "rule"),
					curbTouch: forbid("marked", "rule"),
					curbStrike: forbid("immediate", "rule"),
					obstacleContact: forbid("immediate", "grade"),
				},
			},
		},
		sources: [
			{
				url: "https://www.reference.com/world-view/parallel-parking-dimensions-missouri-246e3287bc4feb3d",
			},
			{ url: "https://washingtonstatedrivingtest.com/parallel-parking-four-poles/" },
		],
	},
	{
		id: "us-pa",
		regionCodes: ["US"],
		trafficSide: "right",
		tasks: {
			street: {
				families: ["parallel"],
				site: { ...MARKED_BOX, lengthM: 24 * FOOT_M, widthM: 8 * FOOT_M },
				rules: {
					insideSpot: forbid("task"),
					insideLines: forbid("task"),
					midway: limitTo(60, "task", "limit"),
					curb: limitTo(30, "marked", "rule"),
					completion: forbid("task"),
					angle: limitAngle("task", "rule"),
					directionChanges: limitTo(3, "task", "limit"),
					signals: forbid("marked", "rule"),
					observation: forbid("marked", "rule"),
					curbTouch: forbid("marked", "rule"),
					curbStrike: forbid("immediate"),
					obstacleContact: forbid("immediate"),
				},
			},
		},
		sources: [
			{
				url: "https://www.penndot.pa.gov/PennDOTWay/pages/Article.aspx?post=46",
				isAuthority: true,
			},
			{
				url: "https://www.govtech.com/fs/Use-of-Backup-Cameras-Allowed-in-Pennsylvania-Drivers-Tests.html",
			},
		],
	},
	{
		id: "de",
		regionCodes: ["DE"],
		trafficSide: "right",
		tasks: {
			street: {
				families: ["parallel"],
				site: { lengthM: 8, isCentered: true },
				rules: { insideSpot: forbid("task"), curb: limitTo(30, "task"), ...GERMAN_RULES },
			},
			lot: {
				families: ["perpendicular", "angled"],
				site: BAY_BETWEEN_CARS,
				rules: {
					insideBay: forbid("task"),
					insideLines: forbid("task"),
					center: limitTo(25, "task", "limit"),
					...GERMAN_RULES,
				},
			},
		},
		sources: [
			{ url: "http://www.fahrtipps.de/pkw/rueckwaerts-einparken-02.php" },
			{ url: "http://www.grundfahraufgaben.com/querparken.html" },
			{ url: "http://temell.de/Grundfahraufgaben.htm" },
			{ url: "https://fahrschule-am-waldplatz.de/grundfahraufgaben-pkw" },
		],
	},
	{
		id: "gb",
		regionCodes: ["GB"],
		trafficSide: "left",
		tasks: {
			street: {
				families: ["parallel"],
				site: singleCar,
				rules: {
					insideSpot: { ...forbid("driving", "grade"), severe: limitTo(100, "serious") },
					curb: { ...limitTo(45, "driving", "rule"), severe: limitTo(60, "serious") },
					...BRITISH_RULES,
				},
			},
			lot: {
				families: ["perpendicular"],
				site: { ...markedSpot, isAssumed: true },
				rules: { insideBay: forbid("serious"), insideLines: forbid("serious"), ...BRITISH_RULES },
			},
		},
		sources: [
			{ url: "https://www.gov.uk/driving-test/what-happens-during-test", isAuthority: true },
			{ url: "https://driving-pro.com/driving-examiner-guidance-parking/" },
			{
				url: "https://clientcentredlearning.co.uk/courses/maximising-your-exam-potential/lessons/reverse-park/",
			},
			{ url: "https://bds.london/parallel-park-fail/" },
		],
	},
	{
		id: "es",
		regionCodes: ["ES"],
		trafficSide: "right",
		tasks: {
			street: {
				families: ["parallel"],
				site: { lengthFactor: 1.5, isCentered: true, isAssumed: true },
				rules: { insideLines: forbid("deficient", "limit"), ...SPANISH_RULES },
			},
			lot: {
				families: ["perpendicular", "angled"],
				site: BAY_BETWEEN_CARS,
				rules: {
					insideBay: { ...limitTo(50, "deficient"), severe: limitTo(100, "eliminatory") },
					center: limitTo(25, "minor", "limit"),
					...SPANISH_RULES,
				},
			},
		},
		sources: [
			{
				url: "https://blogdelaautoescuela.com/blog/faltas-leves-en-las-paradas-y-estacionamientos",
			},
			{
				url: "https://www.autoescuelapitlane.com/criterios-de-calificacion-en-el-examen-practico-de-conducir-faltas-deficientes-continuacion",
			},
			{ url: "https://www.autoescuelapremium.es/faltas-eliminatorias-en-el-aparcamiento/" },
			{ url: "https://autoescuelar3.com/calificacion-examen-practico-dgt" },
		],
	},
	{
		id: "au-nsw",
		regionCodes: ["AU"],
		trafficSide: "left",
		isAidRuleAssumed: true,
		tasks: {
			street: {
				families: ["parallel"],
				site: singleCar,
				rules: {
					frontGap: { ...limitTo(200, "task", "grade"), min: 100 },
					curb: limitTo(50, "task", "grade"),
					...NEW_SOUTH_WALES_RULES,
				},
			},
			lot: {
				families: ["perpendicular", "angled"],
				site: BAY_BETWEEN_CARS,
				rules: {
					insideBay: forbid("task", "rule"),
					insideLines: forbid("task", "rule"),
					...NEW_SOUTH_WALES_RULES,
				},
			},
		},
		sources: [
			{ url: "https://www.drivingtestnsw.com/practical-driving-test-manoeuvres/" },
			{ url: "https://ltrent.com.au/blog/will-i-have-to-reverse-park-during-the-driving-test" },
			{ url: "https://camberdrivingschool.com/tag/driving-lesson/page/4" },
		],
	},
	{
		id: "nz",
		regionCodes: ["NZ"],
		trafficSide: "left",
		isAidRuleAssumed: true,
		tasks: {
			street: {
				families: ["parallel"],
				site: { ...singleCar, isAssumed: true },
				rules: {
					curb: limitTo(30, "task", "grade"),
					completion: forbid("task", "grade"),
					angle: limitAngle("task", "rule"),
					movements: limitTo(4, "task", "grade"),
					time: limitTo(120, "task", "grade"),
					signals: { ...forbid("critical"), minDurationS: 3 },
					observation: forbid("critical"),
					curbStrike: forbid("critical"),
					obstacleContact: forbid("immediate", "rule"),
				},
			},
		},
		sources: [
			{
				url: "https://drive.govt.nz/restricted-licence/doing-the-restricted-licence-test/critical-errors",
				isAuthority: true,
			},
			{ url: "https://www.alertdriving.co.nz/test-tips/restricted-highbrook-lesson-notes" },
			{ url: "https://www.drivewithcaleb.co.nz/slow-speed-manoeuvres" },
		],
	},
];
