// React's development build captures a stack for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
