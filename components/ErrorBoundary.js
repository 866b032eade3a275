import { Component } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { usePalette } from "../context/PaletteContext";
import { ServicesContext } from "../context/ServicesContext";
import { GUTTER } from "../theme/metrics";
import { ContentColumn } from "./ContentColumn";
import { EmptyState } from "./EmptyState";

const ErrorFallback = ({ onReset }) => {
	const { t } = useTranslation();
	const palette = usePalette();

	return (
		<ScrollView
			style={{ backgroundColor: palette.pageBackground }}
			contentContainerStyle={styles.content}
		>
			<ContentColumn role="alert">
				<EmptyState
					icon="construct-outline"
					tone="error"
					title={t("errorBoundary.title")}
					message={t("errorBoundary.message")}
					actionLabel={t("errorBoundary.action")}
					onAction={onReset}
				/>
			</ContentColumn>
		</ScrollView>
	);
};

/** Reports a render error and offers to mount `children` again, after calling `onReset`. */
export class ErrorBoundary extends Component {
	static contextType = ServicesContext;

	state = { hasError: false };

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	componentDidCatch(error) {
		this.context.crashReporter.report(error);
	}

	handleReset = () => {
		this.props.onReset();
		this.setState({ hasError: false });
	};

	render() {
		return this.state.hasError ? <ErrorFallback onReset={this.handleReset} /> : this.props.children;
	}
}

const styles = StyleSheet.create({
	content: { flexGrow: 1, justifyContent: "center", paddingVertical: GUTTER },
});
