import { getPanelOffset } from "./greenhouse";
import { createPoint } from "../geometry/vectors";

const HEIGHT_STEP_M = 0.025;
const POSITION_STEP_M = 0.035;
const EYE_ABOVE_BELT_M = 0.31;
const MIN_REAR_LEGROOM_M = 0.5;

export const createBox = (minX, maxX, centerY, widthM, minZ, maxZ) => ({
	min: createPoint(minX, centerY - widthM / 2, minZ),
	max: createPoint(maxX, centerY + widthM / 2, maxZ),
});

const createFrontSeat = (body, headrestFrontX, y) => {
	const { beltZ, sillZ } = body;
	const x = headrestFrontX;
	const widthM = Math.min(0.5, body.widthM * 0.28);
	return {
		headrest: createBox(x - 0.08, x, y, 0.2, beltZ + 0.1, beltZ + 0.27),
		backrest: createBox(x - 0.1, x + 0.04, y, widthM, sillZ + 0.2, beltZ + 0.04),
	};
};

const createRearBench = (body, seatY) => {
	const { beltZ, bPillarX, cabinHalfWidthM, panels, sillZ } = body;
	const x = Math.max(bPillarX - 0.95, getPanelOffset(panels.rear, beltZ + 0.14) + 0.2);
	if (bPillarX - x < MIN_REAR_LEGROOM_M) return null;
	const widthM = 2 * cabinHalfWidthM - 0.14;
	return {
		headrests: [seatY, -seatY].map((y) => createBox(x - 0.08, x, y, 0.2, beltZ, beltZ + 0.13)),
		backrest: createBox(x - 0.1, x + 0.04, 0, widthM, sillZ + 0.2, beltZ - 0.015),
	};
};

/** Returns the driver's eye and the positions of the furniture that can block the view. */
export const getInterior = (body, seat) => {
	const driverSign = seat.wheelSide === "left" ? 1 : -1;
	const seatY = body.widthM * 0.2;
	const driverY = driverSign * seatY;
	const extraHeadroomM = body.windows.frontDoorL.top.z - body.beltZ - 0.47;
	const { eyeXM, eyeYM, eyeZM } = body.deviations;
	const eye = createPoint(
		body.driverX + seat.positionStep * POSITION_STEP_M + eyeXM,
		driverY + driverSign * eyeYM,
		body.beltZ + EYE_ABOVE_BELT_M + 0.4 * extraHeadroomM + seat.heightStep * HEIGHT_STEP_M + eyeZM,
	);
	const dashboardX = body.driverX + 0.66;

	return {
		driverSign,
		eye,
		dashboardX,
		steeringWheel: {
			center: createPoint(body.driverX + 0.5, driverY, body.beltZ - 0.03),
			radiusM: 0.17,
			tiltRad: 0.35,
		},
		instrumentHood: createBox(
			dashboardX,
			dashboardX + 0.1,
			driverY,
			0.32,
			body.beltZ - 0.06,
			body.beltZ + 0.085,
		),
		driverSeat: createFrontSeat(body, eye.x - 0.22, driverY),
		// Seen from the driver's eye, this headrest is in line with the B pillar and hides little more.
		passengerSeat: createFrontSeat(body, body.driverX - 0.14, -driverY),
		rearBench: createRearBench(body, seatY),
	};
};
