import { searchLesson } from "../lesson";
import { findTrafficTiming } from "../traffic";

/**
 * A task that returns the result of createLesson, and leaves in their caches the searches that an
 * attempt at that lesson starts with: a measured spot's witness, the plan and the traffic's timing.
 */
export function* prepareLesson({ scenario, car, seat }) {
	const lesson = yield* searchLesson(scenario, car, seat);
	yield;
	yield* findTrafficTiming(lesson.layout);
	return lesson;
}
