import { useLengthField } from "../../hooks/useLengthField";
import { TEST_CENTER_LIMITS } from "../../simulation/roadTests";
import { formatDuration, parseDurationS } from "../../utils/durations";
import { ActionButton } from "../ActionButton";
import { ButtonRow } from "../ButtonRow";
import { FormSheet } from "../FormSheet";
import { TextField } from "../TextField";
import { useOptionalField } from "./useOptionalField";
import { useTextFormat } from "./useTextFormat";

/** Reads a whole number, which words may surround: "3", "max. 3", "3 moves". */
const parseCount = (text) => {
	const match = /^[^\d-]*(\d+)\D*$/.exec(text.normalize("NFKC"));
	return match && Number(match[1]);
};

const useTestCenterFields = (testCenter) => {
	const { t } = useTextFormat();
	const getLengthOptions = (key) => ({
		limits: TEST_CENTER_LIMITS[key],
		initialMm: testCenter[key],
		isMeasured: true,
	});
	const getOptionalOptions = (key) => ({
		limits: TEST_CENTER_LIMITS[key],
		initialValue: testCenter[key],
		getError: (range) => t(`roadTest.center.error.${key}`, range),
	});

	return {
		lengthMm: useLengthField(getLengthOptions("lengthMm")),
		widthMm: useLengthField(getLengthOptions("widthMm")),
		curbDistanceMm: useLengthField(getLengthOptions("curbDistanceMm")),
		movementCount: useOptionalField({
			...getOptionalOptions("movementCount"),
			parse: parseCount,
			format: String,
			getHint: () => t("roadTest.center.movementHint"),
		}),
		timeLimitS: useOptionalField({
			...getOptionalOptions("timeLimitS"),
			parse: parseDurationS,
			format: formatDuration,
			getHint: (durationS) =>
				durationS
					? t("roadTest.center.timeReadAs", { time: formatDuration(durationS) })
					: t("roadTest.center.timeHint"),
		}),
	};
};

/** Edits the size and the limits of `testCenter`. `onSave(null)` restores the defaults. */
export const TestCenterForm = ({ testCenter, isCustom, onSave, onClose }) => {
	const { t } = useTextFormat();
	const entries = Object.entries(useTestCenterFields(testCenter));

	const handleSave = () => {
		const validities = entries.map(([, field]) => field.validate());
		if (validities.includes(false)) return;
		onSave(Object.fromEntries(entries.map(([key, field]) => [key, field.lengthMm ?? field.value])));
	};

	return (
		<FormSheet
			title={t("roadTest.center.title")}
			isDirty={entries.some(([, field]) => field.isDirty)}
			onClose={onClose}
		>
			{entries.map(([key, field]) => (
				<TextField
					key={key}
					keyboardType="numbers-and-punctuation"
					{...field.inputProps}
					label={t(`roadTest.center.field.${key}`)}
					onBlur={field.validate}
				/>
			))}
			<ButtonRow>
				{isCustom && (
					<ActionButton
						variant="secondary"
						label={t("roadTest.center.reset")}
						onPress={() => onSave(null)}
					/>
				)}
				<ActionButton label={t("common.save")} onPress={handleSave} />
			</ButtonRow>
		</FormSheet>
	);
};
