import { act, renderHook } from "@testing-library/react-native";
import { useTaskResult } from "../../hooks/useTaskResult";

jest.useFakeTimers();

function* computeInverse(number) {
	yield;
	if (number === 0) throw new RangeError("number must not be 0");
	return 1 / number;
}

const renderInverse = (inputs) => {
	const createTask = jest.fn(computeInverse);
	const view = renderHook((props) => useTaskResult(createTask, props.inputs, props.isPaused), {
		initialProps: { inputs },
	});
	return { ...view, createTask };
};

const runTimers = () => act(() => jest.runAllTimers());

test("useTaskResult keeps the previous value until the task of the latest inputs has finished", () => {
	const { result, rerender } = renderInverse([2]);
	expect(result.current).toEqual({ value: null, isPending: true });
	runTimers();
	expect(result.current).toEqual({ value: 0.5, isPending: false });

	rerender({ inputs: [0] });
	rerender({ inputs: [4] });
	expect(result.current).toEqual({ value: 0.5, isPending: true });
	runTimers();
	expect(result.current).toEqual({ value: 0.25, isPending: false });

	rerender({ inputs: null });
	expect(result.current).toEqual({ value: null, isPending: false });
});

test("useTaskResult cancels its task while paused, and does not repeat a finished one", () => {
	const inputs = [2];
	const { result, rerender, createTask } = renderInverse(inputs);
	const pauseAndResume = () =>
		[true, false].map((isPaused) => {
			rerender({ inputs, isPaused });
			runTimers();
			return result.current.value;
		});

	expect(pauseAndResume()).toEqual([null, 0.5]);
	createTask.mockClear();
	expect(pauseAndResume()).toEqual([0.5, 0.5]);
	expect(createTask).not.toHaveBeenCalled();
});

test("useTaskResult throws the error of a task during a render", () => {
	renderInverse([0]);

	expect(runTimers).toThrow("number must not be 0");
});
