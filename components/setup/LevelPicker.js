import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useLessonNames } from "../../hooks/useLessonNames";
import { LEVELS } from "../../simulation/scenario";
import { selectLevelProgress, selectUnlockedLevels } from "../../store/selectors";
import { AppText } from "../AppText";
import { ChoiceChips } from "../ChoiceChips";
import { Section } from "../Section";

/** The levels of one variant; each is locked until the one before it has been passed. */
export const LevelPicker = ({ maneuverId, value, onChange }) => {
	const { t } = useTranslation();
	const { getLevelName } = useLessonNames();
	const unlockedLevels = useSelector((state) => selectUnlockedLevels(state, maneuverId));
	const progress = useSelector((state) => selectLevelProgress(state)[maneuverId]);

	const getStatus = (level, index) => {
		if (!unlockedLevels.includes(level)) {
			return {
				isDisabled: true,
				icon: "lock-closed",
				description: t("setup.levelLocked", { level: getLevelName(LEVELS[index - 1]) }),
			};
		}
		const description = t(`setup.levelDescription.${level}`);
		return progress?.[level]?.passedAt
			? { icon: "checkmark-done", description: `${t("progress.passed")} · ${description}` }
			: { description };
	};
	const options = LEVELS.map((level, index) => ({
		value: level,
		label: getLevelName(level),
		...getStatus(level, index),
	}));
	const firstLockedOption = options.find(({ isDisabled }) => isDisabled);

	return (
		<Section title={t("setup.level")}>
			<ChoiceChips label={t("setup.level")} options={options} value={value} onChange={onChange} />
			<AppText variant="secondary">
				{options
					.filter((option) => option.value === value || option === firstLockedOption)
					.map(({ label, description }) => `${label}: ${description}`)
					.join("\n")}
			</AppText>
		</Section>
	);
};
