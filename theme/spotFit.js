export const DIFFICULTY_STYLES = {
	easy: { tone: "success", icon: "checkmark-circle" },
	spacious: { tone: "success", icon: "expand" },
	moderate: { tone: "action", icon: "information-circle" },
	hard: { tone: "warning", icon: "warning" },
};
