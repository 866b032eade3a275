import { ScreenLayout } from "../components/ScreenLayout";

export const MyCuesScreen = () => <ScreenLayout title="ParkMentor" />;
