import { useLessonNames } from "../../hooks/useLessonNames";
import { ScreenLayout } from "../ScreenLayout";
import { PreviewLayout } from "../setup/PreviewLayout";
import { useRequiredSpeedCheck } from "./SpeedCheckProvider";
import { SpeedGate } from "./SpeedGate";

/** A menu screen of In-car mode. It runs the speed check, whose warning replaces all below the header. */
export const InCarScreenLayout = ({ title, maneuverId, ...layoutProps }) => {
	const subtitle = useLessonNames().getVariantName(maneuverId);
	const { hasWarning } = useRequiredSpeedCheck();
	const Layout = layoutProps.preview ? PreviewLayout : ScreenLayout;

	return hasWarning ? (
		<ScreenLayout title={title} subtitle={subtitle} isScrollable={false}>
			<SpeedGate />
		</ScreenLayout>
	) : (
		<Layout title={title} subtitle={subtitle} {...layoutProps} />
	);
};
