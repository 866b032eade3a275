import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import { APP_NAME } from "../components/home/BrandHeader";
import { FamilyCard } from "../components/home/FamilyCard";
import { NextLessonCard } from "../components/home/NextLessonCard";
import { IconButton } from "../components/IconButton";
import { LinkRow } from "../components/LinkRow";
import { MenuTile } from "../components/MenuTile";
import { RowGroup } from "../components/RowGroup";
import { ScreenLayout } from "../components/ScreenLayout";
import { Section } from "../components/Section";
import { TileGrid } from "../components/TileGrid";
import { useCarName } from "../hooks/useCarName";
import { useUnitFormat } from "../hooks/useUnitFormat";
import { useWindowClass } from "../hooks/useWindowClass";
import { FAMILIES } from "../simulation";
import { selectActiveCar } from "../store/selectors";
import { ROAD_TEST_ICON } from "../theme/lessonIcons";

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
	const { formatLength } = useUnitFormat();
	const { scaledWidth, isWide } = useWindowClass();
	const car = useSelector(selectActiveCar);
	const carName = useCarName(car);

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
			<NextLessonCard />
			<RowGroup>
				<LinkRow
					icon={ROAD_TEST_ICON}
					title={t("roadTest.title")}
					description={t("roadTest.tagline")}
					onPress={() => navigation.navigate("RoadTests")}
				/>
			</RowGroup>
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
