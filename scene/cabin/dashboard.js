import { getPanelOffset } from "../../simulation/body/greenhouse";
import { createBox } from "../../simulation/body/interior";
import { addCushion, addFaceRectangle, mapToDriverPlane } from "./cabinShapes";
import { CABIN_SURFACES } from "./cabinSurfaces";

const { aluminum, ambientLight, carpet, leather, lowerTrim, pianoBlack, recess, slat, softTouch } =
	CABIN_SURFACES;

const COLUMN_FRACTIONS = [1, 0.93, 0.84, 0.45, 0, -0.45, -0.84, -0.93, -1];
export const FOOTWELL_DEPTH_M = 0.2;
const VENT_DEPTH_M = 0.085;

/** The cross-section from the pedals up to the windshield, with the surface above each point. */
const getDashboardProfile = ({ body, interior: { dashboardX } }) => {
	const { beltZ } = body;
	const windshieldZ = body.windows.windshield.bottom.z - 0.002;
	const windshieldX = getPanelOffset(body.panels.front, windshieldZ, 0.012);
	return [
		{ x: dashboardX + FOOTWELL_DEPTH_M, z: body.sillZ + 0.05, surface: carpet },
		{ x: dashboardX + 0.16, z: beltZ - 0.38, surface: lowerTrim },
		{ x: dashboardX + 0.03, z: beltZ - 0.32, surface: lowerTrim },
		{ x: dashboardX - 0.005, z: beltZ - 0.225, surface: leather },
		{ x: dashboardX - 0.025, z: beltZ - 0.17, surface: leather },
		{ x: dashboardX - 0.005, z: beltZ - 0.135, surface: ambientLight },
		{ x: dashboardX - 0.003, z: beltZ - 0.131, surface: aluminum },
		{ x: dashboardX, z: beltZ - 0.122, surface: pianoBlack },
		{ x: dashboardX, z: beltZ - 0.052, surface: softTouch },
		{ x: dashboardX - 0.008, z: beltZ - 0.04, surface: softTouch },
		{ x: dashboardX + 0.015, z: beltZ - 0.012, surface: softTouch },
		{ x: dashboardX + 0.1, z: beltZ + 0.015, surface: softTouch },
		{ x: windshieldX - 0.06, z: windshieldZ - 0.003, surface: lowerTrim },
		{ x: windshieldX, z: windshieldZ },
	];
};

const addVent = (builder, u, widthM) => {
	addFaceRectangle(builder, u, 0, widthM, 0.05, recess, 0.01);
	for (const v of [-0.015, 0, 0.015]) addFaceRectangle(builder, u, v, widthM, 0.004, slat);
	addFaceRectangle(builder, u, 0.0075, 0.026, 0.008, CABIN_SURFACES.marking);
};

const addVents = (builder, { body, interior }) => {
	const halfWidthM = body.cabinHalfWidthM - 0.04;
	builder.withTransform({ x: interior.dashboardX - 0.001, z: body.beltZ - VENT_DEPTH_M }, () => {
		builder.withSymmetry(() => {
			addVent(builder, 0.09, 0.12);
			addVent(builder, halfWidthM * 0.84 - 0.065, 0.12);
		});
		const triangle = [
			[-0.012, -0.01],
			[0.012, -0.01],
			[0, 0.011],
		];
		builder.addPolygon(mapToDriverPlane(triangle), CABIN_SURFACES.hazardButton);
	});
};

const addCenterConsole = (builder, { body, interior: { dashboardX } }) => {
	const { beltZ, driverX, sillZ } = body;
	const widthM = body.widthM * 0.115;
	const topZ = beltZ - 0.34;
	const addBlock = (minX, maxX, blockWidthM, minZ, maxZ, surface) =>
		addCushion(builder, createBox(minX, maxX, 0, blockWidthM, minZ, maxZ), 0.02, surface);
	addBlock(driverX - 0.2, dashboardX + 0.15, widthM, sillZ, topZ, softTouch);
	addBlock(driverX - 0.2, driverX + 0.2, widthM, topZ - 0.02, topZ + 0.06, leather);
	addBlock(driverX + 0.42, driverX + 0.49, 0.05, topZ - 0.02, topZ + 0.07, aluminum);
	for (const y of [-0.08, 0, 0.08]) {
		const [start, end] = [0.02, -0.015].map((offsetM) => [dashboardX + offsetM, y, beltZ - 0.265]);
		builder.addCylinder(start, end, 0.02, aluminum, { sideCount: 10, capSurface: pianoBlack });
	}
};

export const addDashboard = (builder, view) => {
	const profile = getDashboardProfile(view);
	const halfWidthM = view.body.cabinHalfWidthM - 0.04;
	const rings = profile.map(({ x, z }, row) =>
		COLUMN_FRACTIONS.map((fraction) => {
			// The ends sweep back into the doors.
			const sweepM =
				row < profile.length - 2 ? 2.4 * Math.max(0, Math.abs(fraction) - 0.84) ** 2 : 0;
			return [x - sweepM, fraction * halfWidthM, z];
		}),
	);
	builder.addLoft(rings, (row) => profile[row].surface);
	addVents(builder, view);
	addCenterConsole(builder, view);
};
