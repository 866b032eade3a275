import { ScreenLayout } from "../components/ScreenLayout";

export const CueCaptureScreen = () => <ScreenLayout title="ParkMentor" />;
