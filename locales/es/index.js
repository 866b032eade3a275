import app from "./app.json";
import driving from "./driving.json";
import findPoints from "./findPoints.json";
import gapDrill from "./gapDrill.json";
import home from "./home.json";
import inCar from "./inCar.json";
import lesson from "./lesson.json";
import myCar from "./myCar.json";
import names from "./names.json";
import results from "./results.json";
import roadTest from "./roadTest.json";
import routine from "./routine.json";
import setup from "./setup.json";

export default {
	...app,
	...driving,
	...findPoints,
	...gapDrill,
	...home,
	...inCar,
	...lesson,
	...myCar,
	...names,
	...results,
	...roadTest,
	...routine,
	...setup,
};
