import { ScreenLayout } from "../components/ScreenLayout";

export const MySeatScreen = () => <ScreenLayout title="ParkMentor" />;
