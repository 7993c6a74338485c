import { performance as nodePerformance } from 'node:perf_hooks';

// React's development build captures a stack for each element, 100 frames deep under Jest.
Error.stackTraceLimit = 10;

// The preset's mock records each of React's calls, and counts only whole milliseconds.
performance.now = () => nodePerformance.now();
