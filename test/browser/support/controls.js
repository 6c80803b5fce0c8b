// Each `scope` is a page or a locator.

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

export const getField = (scope, name) => scope.getByRole('textbox', { name, exact: true });

export const getHeading = (scope, name) => scope.getByRole('heading', { name });

export const getAlert = (scope, text) => scope.getByRole('alert').filter({ hasText: text });

/** `values` maps a field's label to its text. */
export const fillFields = async (scope, values) => {
  for (const [name, text] of Object.entries(values)) await getField(scope, name).fill(text);
};
