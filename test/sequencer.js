const { default: DefaultSequencer } = require("@jest/test-sequencer");

const NATIVE_PROJECT_NAMES = ["ios", "android"];

const getRank = ({ path, context }) => {
	if (path.endsWith("everyScreen.test.js")) return 0;
	return NATIVE_PROJECT_NAMES.includes(context.config.displayName.name) ? 2 : 1;
};

/**
 * Starts with the file that loads every module, and runs the other native files last. On a cold cache,
 * two files of the same platform would each transform all of React Native at the same time.
 */
module.exports = class NativeFirstSequencer extends DefaultSequencer {
	sort(tests) {
		return super.sort(tests).sort((first, second) => getRank(first) - getRank(second));
	}
};
