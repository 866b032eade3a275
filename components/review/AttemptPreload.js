import { getUnlockedLevel } from "../../store/attemptRanking";
import { useLessonPreload } from "../preload/useLessonPreload";

/** Preloads the drive that follows `attempt`: the next level, or Retry. A practice shares its site. */
export const AttemptPreload = ({ attempt }) => {
	const { scenario, level } = attempt;
	useLessonPreload({ scenario, level: getUnlockedLevel(attempt) ?? level });
	return null;
};
