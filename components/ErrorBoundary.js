import { Component } from "react";
import { useTranslation } from "react-i18next";
import { ServicesContext } from "../context/ServicesContext";
import { ErrorPage } from "./ErrorPage";

const ErrorFallback = ({ onReset }) => {
	const { t } = useTranslation();

	return (
		<ErrorPage
			icon="construct-outline"

			title={t("errorBoundary.title")}
			message={t("errorBoundary.message")}
			actionLabel={t("errorBoundary.action")}
			onAction={onReset}
		/>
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
