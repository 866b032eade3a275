import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";
import { profileChanged } from "../../store/profileSlice";
import { selectProfile } from "../../store/selectors";
import { LinkRow } from "../LinkRow";
import { RowGroup } from "../RowGroup";
import { TestCenterForm } from "./TestCenterForm";

/** Opens the form for the user's own test center, and saves it in the profile. */
export const TestCenterRow = ({ defaultTestCenter }) => {
	const { t } = useTranslation();
	const dispatch = useDispatch();
	const testCenter = useSelector((state) => selectProfile(state).testCenter);
	const [isEditing, setIsEditing] = useState(false);

	const handleSave = (newTestCenter) => {
		dispatch(profileChanged({ testCenter: newTestCenter }));
		setIsEditing(false);
	};

	return (
		<>
			<RowGroup>
				<LinkRow
					icon="create-outline"
					title={t("roadTest.center.title")}
					description={t(testCenter ? "roadTest.center.custom" : "roadTest.center.invitation")}
					onPress={() => setIsEditing(true)}
				/>
			</RowGroup>
			{isEditing && (
				<TestCenterForm
					testCenter={testCenter ?? defaultTestCenter}
					isCustom={Boolean(testCenter)}
					onSave={handleSave}
					onClose={() => setIsEditing(false)}
				/>
			)}
		</>
	);
};
