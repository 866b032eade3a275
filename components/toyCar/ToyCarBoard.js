import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useToyCarValue } from "./useToyCarValue";
import { DiagramCar } from "../diagrams/DiagramCar";
import { LayoutDiagram } from "../diagrams/LayoutDiagram";
import { MovingCar } from "../diagrams/MovingCar";
import { PivotMarker } from "./PivotMarker";
import { PushHint } from "./PushHint";
import { ToyCarTouchLayer } from "./ToyCarTouchLayer";
import { ToyCarTraces } from "./ToyCarTraces";

export const ToyCarBoard = ({ toyCar, layout, region, goalPose, isUpright }) => {
	const { t } = useTranslation();
	const pose = useToyCarValue(toyCar, "pose");

	return (
		<LayoutDiagram
			layout={layout}
			region={region}
			isUpright={isUpright}
			label={t("toyCar.board")}
			style={styles.board}
			overlay={
				<>
					<ToyCarTraces toyCar={toyCar} />
					<MovingCar vehicle={layout.vehicle} pose={pose} areWheelsOnTop>
						<PushHint toyCar={toyCar} />
					</MovingCar>
					<PivotMarker pose={pose} />
					<ToyCarTouchLayer toyCar={toyCar} pose={pose} />
				</>
			}
		>
			<DiagramCar vehicle={layout.vehicle} pose={goalPose} isGhost />
		</LayoutDiagram>
	);
};

const styles = StyleSheet.create({
	board: { flex: 1, borderRadius: 0 },
});
