import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";
import { APP_NAME } from "../components/home/BrandHeader";
import { FamilyCard } from "../components/home/FamilyCard";
import { NextLessonCard } from "../components/home/NextLessonCard";
import { ShortcutBar } from "../components/home/ShortcutBar";
import { IconButton } from "../components/IconButton";
import { ScreenLayout } from "../components/ScreenLayout";
import { Section } from "../components/Section";
import { TileGrid } from "../components/TileGrid";
import { useCarName } from "../hooks/useCarName";
import { useUnitFormat } from "../hooks/useUnitFormat";
import { useWindowClass } from "../hooks/useWindowClass";
import { FAMILIES } from "../simulation";
import { selectActiveCar } from "../store/selectors";
import { GUTTER } from "../theme/metrics";

const MIN_TWO_FAMILY_WIDTH = 300;

export const HomeScreen = ({ navigation }) => {
	const { t } = useTranslation();
	const { formatLength } = useUnitFormat();
	const { scaledWidth, isWide, isLandscapePhone } = useWindowClass();
	const car = useSelector(selectActiveCar);
	const carName = useCarName(car);

	const phoneColumnCount = scaledWidth < MIN_TWO_FAMILY_WIDTH ? 1 : 2;
	const hasHeaderShortcuts = isLandscapePhone && isWide;
	const columnCount = isWide ? 3 : phoneColumnCount;

	return (
		<ScreenLayout
			isRoot
			title={APP_NAME}
			subtitle={`${carName} · ${formatLength(car.lengthMm / 1000)}`}
			action={
				<>
					{hasHeaderShortcuts && <ShortcutBar style={styles.headerShortcuts} />}
					<IconButton
						icon="settings-outline"
						label={t("home.settings")}
						onPress={() => navigation.navigate("Settings")}
					/>
				</>
			}
			footer={!hasHeaderShortcuts && <ShortcutBar style={styles.footerShortcuts} />}
		>
			<NextLessonCard />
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
		</ScreenLayout>
	);
};

const styles = StyleSheet.create({
	headerShortcuts: { width: "58%" },
	footerShortcuts: { marginHorizontal: -GUTTER, marginVertical: -3 },
});
