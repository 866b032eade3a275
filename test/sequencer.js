const { default: DefaultSequencer } = require("@jest/test-sequencer");

const loadsEveryModule = ({ path }) => path.endsWith("everyScreen.test.js");

/**
 * Starts with one file per native platform. On a cold cache, two files of the same platform would
 * each transform all of React Native at the same time.
 */
module.exports = class NativeFirstSequencer extends DefaultSequencer {
	sort(tests) {
		return super
			.sort(tests)
			.sort((first, second) => loadsEveryModule(second) - loadsEveryModule(first));
	}
};
