import { format } from 'node:util';

// An unexpected console.error fails its test. A test that expects one mocks console.error itself.
const loggedErrors: string[] = [];

console.error = (...values: unknown[]) => {
  loggedErrors.push(format(...values));
};

afterEach(() => {
  const messages = loggedErrors.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console.error:\n${messages.join('\n\n')}`);
});
