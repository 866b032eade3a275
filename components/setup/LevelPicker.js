import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { useLessonNames } from "../../hooks/useLessonNames";
import { LEVELS } from "../../simulation/scenario";
import { selectLevelProgress, selectUnlockedLevels } from "../../store/selectors";
import { LEVEL_ICONS } from "../../theme/lessonIcons";
import { ChoiceCard } from "../ChoiceCard";
import { Icon } from "../Icon";
import { RadioSection } from "./RadioSection";

/** The levels of one variant; each is locked until the one before it has been passed. */
export const LevelPicker = ({ maneuverId, value, onChange }) => {
	const { t } = useTranslation();
	const { getLevelName } = useLessonNames();
	const unlockedLevels = useSelector((state) => selectUnlockedLevels(state, maneuverId));
	const progress = useSelector((state) => selectLevelProgress(state)[maneuverId]);

	const getStatusProps = (level, index) => {
		if (!unlockedLevels.includes(level)) {
			return {
				disabled: true,
				description: t("setup.levelLocked", { level: getLevelName(LEVELS[index - 1]) }),
				trailing: <Icon name="lock-closed" size={22} color="secondaryText" />,
			};
		}
		const description = t(`setup.levelDescription.${level}`);
		if (!progress?.[level]?.passedAt) return { description };
		return {
			description: `${t("progress.passed")} · ${description}`,
			trailing:
				level === value ? null : <Icon name="checkmark-done" size={24} color="successColor" />,
		};
	};

	return (
		<RadioSection title={t("setup.level")}>
			{LEVELS.map((level, index) => (
				<ChoiceCard
					key={level}
					icon={LEVEL_ICONS[level]}
					title={getLevelName(level)}
					isSelected={level === value}
					onPress={() => onChange(level)}
					{...getStatusProps(level, index)}
				/>
			))}
		</RadioSection>
	);
};
