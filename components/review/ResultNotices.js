import { useTranslation } from "react-i18next";
import { describeContact } from "../../captions/contactText";
import { Notice } from "../Notice";

/** What the metric tiles do not show: contacts, a car outside its spot, and practice. */
export const ResultNotices = ({ attempt: { contacts, failedChecks, layout, isPractice } }) => {
	const { t } = useTranslation();
	const collision = contacts.find(({ isCollision }) => isCollision);
	const curbTouch = contacts.find(({ target }) => target === "curb");
	const isOutsideSpot = failedChecks.includes("position") && layout.maneuver.family !== "pullOut";

	return (
		<>
			{collision && <Notice tone="error" message={describeContact(t, collision)} />}
			{isOutsideSpot && !collision && <Notice tone="error" message={t("review.outsideSpot")} />}
			{curbTouch && <Notice tone="warning" message={describeContact(t, curbTouch)} />}
			{isPractice && <Notice message={t("review.practiceNotice")} />}
		</>
	);
};
