import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { APP_NAME } from "../components/home/BrandHeader";
import { FamilyCard } from "../components/home/FamilyCard";
import { LessonCard } from "../components/home/LessonCard";
import { IconButton } from "../components/IconButton";
import { MenuTile } from "../components/MenuTile";
import { ScreenLayout } from "../components/ScreenLayout";
import { Section } from "../components/Section";
import { TileGrid } from "../components/TileGrid";
import { useBasicScenario } from "../hooks/useBasicScenario";
import { useCarName } from "../hooks/useCarName";
import { useLessonNames } from "../hooks/useLessonNames";
import { useUnitFormat } from "../hooks/useUnitFormat";
import { useWindowClass } from "../hooks/useWindowClass";
import { DEFAULT_SCENARIO, FAMILIES, LEVELS } from "../simulation";
import { selectActiveCar, selectLastLesson } from "../store/selectors";

const ENTRIES = [
	{ screenName: "MyCar", labelKey: "home.myCar", icon: "car-outline" },
	{ screenName: "InCarSetup", labelKey: "home.inCar", icon: "mic-outline" },
	{ screenName: "MyCues", labelKey: "home.myCues", icon: "images-outline" },
	{ screenName: "Progress", labelKey: "home.progress", icon: "stats-chart-outline" },
];

const MIN_TWO_FAMILY_WIDTH = 300;
const MIN_FOUR_ENTRY_WIDTH = 375;

export const HomeScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { getVariantName, getLessonSummary } = useLessonNames();
	const { formatLength } = useUnitFormat();
	const { scaledWidth, isWide } = useWindowClass();
	const car = useSelector(selectActiveCar);
	const carName = useCarName(car);
	const lastLesson = useSelector(selectLastLesson);
	const firstScenario = useBasicScenario(DEFAULT_SCENARIO);

	const phoneColumnCount = scaledWidth < MIN_TWO_FAMILY_WIDTH ? 1 : 2;
	const columnCount = isWide ? 3 : phoneColumnCount;

	return (
		<ScreenLayout
			isRoot
			title={APP_NAME}
			subtitle={`${carName} · ${formatLength(car.lengthMm / 1000)}`}
			action={
				<IconButton
					icon="settings-outline"
					label={t("home.settings")}
					onPress={() => navigation.navigate("Settings")}
				/>
			}
		>
			{lastLesson ? (
				<LessonCard
					label={t("home.continue")}
					title={getVariantName(lastLesson.scenario.maneuverId)}
					description={getLessonSummary(lastLesson.scenario, lastLesson.level)}
					onPress={() => navigation.navigate("Simulator", lastLesson)}
				/>
			) : (
				<LessonCard
					label={t("home.start")}
					title={getVariantName(firstScenario.maneuverId)}
					description={t("home.startDescription")}
					onPress={() => navigation.navigate("Demo", { scenario: firstScenario, level: LEVELS[0] })}
				/>
			)}
			<Section title={t("home.maneuvers")}>
				<TileGrid columnCount={columnCount}>
					{FAMILIES.map((family, index) => (
						<FamilyCard
							key={family}
							family={family}
							isHorizontal={FAMILIES.length % columnCount === 1 && index === FAMILIES.length - 1}
							onPress={() => navigation.navigate("ManeuverDetail", { family })}
						/>
					))}
				</TileGrid>
			</Section>
			<Section title={t("home.more")}>
				<TileGrid columnCount={scaledWidth < MIN_FOUR_ENTRY_WIDTH ? 2 : 4}>
					{ENTRIES.map(({ screenName, labelKey, icon }) => (
						<MenuTile
							key={screenName}
							icon={icon}
							label={t(labelKey)}
							onPress={() => navigation.navigate(screenName)}
						/>
					))}
				</TileGrid>
			</Section>
		</ScreenLayout>
	);
};
