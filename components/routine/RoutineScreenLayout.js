import { useLessonNames } from "../../hooks/useLessonNames";
import { useRequiredSpeedCheck } from "../inCar/SpeedCheckProvider";
import { SpeedGate } from "../inCar/SpeedGate";
import { ScreenLayout } from "../ScreenLayout";

const InCarScreenLayout = ({ footer, isScrollable, children, ...headerProps }) => {
	const { hasWarning } = useRequiredSpeedCheck();

	return (
		<ScreenLayout
			{...headerProps}
			footer={hasWarning ? null : footer}
			isScrollable={isScrollable && !hasWarning}
		>
			<SpeedGate>{children}</SpeedGate>
		</ScreenLayout>
	);
};

/** A ScreenLayout about the routine of `scenario`. With `isInCar`, it runs the speed check. */
export const RoutineScreenLayout = ({ scenario, isInCar, ...layoutProps }) => {
	const { getVariantName, getSpotName } = useLessonNames();
	const Layout = isInCar ? InCarScreenLayout : ScreenLayout;

	return (
		<Layout
			subtitle={`${getVariantName(scenario.maneuverId)} · ${getSpotName(scenario)}`}
			{...layoutProps}
		/>
	);
};
