import { Component } from "react";
import { ServicesContext } from "../context/ServicesContext";

/** Reports a render error and shows `Fallback`, whose reset calls `onReset` and mounts `children`. */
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
		const { Fallback, children } = this.props;
		return this.state.hasError ? <Fallback onReset={this.handleReset} /> : children;
	}
}
