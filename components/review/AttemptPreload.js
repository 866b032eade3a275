import { LessonPreload } from "../LessonPreload";

/** Preloads the practice that `attempt` offers, with that attempt's car and seat, or else its Retry. */
export const AttemptPreload = ({ attempt }) => (
	<LessonPreload
		scenario={attempt.scenario}
		practice={attempt.resumePoint || attempt.fixPose ? attempt : null}
	/>
);
