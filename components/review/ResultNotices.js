import { useTranslation } from "react-i18next";
import { describeFailures } from "../../captions/checkText";
import { describeContact } from "../../captions/contactText";
import { Notice } from "../Notice";

/** What the metric tiles do not show: contacts, the other failed checks, and practice. */
export const ResultNotices = ({ attempt: { contacts, checks, isPractice } }) => {
	const { t } = useTranslation();
	const collision = contacts.find(({ isCollision }) => isCollision);
	const curbTouch = contacts.find(({ target, isCollision }) => target === "curb" && !isCollision);
	// A collision interrupts the maneuver, so what else failed says nothing.
	const failures = collision ? [describeContact(t, collision)] : describeFailures(t, checks);

	return (
		<>
			{failures.map((message) => (
				<Notice key={message} tone="error" message={message} />
			))}
			{curbTouch && <Notice tone="warning" message={describeContact(t, curbTouch)} />}
			{isPractice && <Notice message={t("review.practiceNotice")} />}
		</>
	);
};
