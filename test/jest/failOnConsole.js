const { format } = require('node:util');

const consoleErrors = [];

for (const method of ['warn', 'error']) {
  console[method] = (...values) => {
    consoleErrors.push(new Error(`unexpected console.${method}: ${format(...values)}`));
  };
}

afterEach(() => {
  const [firstError] = consoleErrors.splice(0);
  if (firstError) throw firstError;
});
