import { ScreenLayout } from "../components/ScreenLayout";

export const ManeuverDetailScreen = () => <ScreenLayout title="ParkMentor" />;
