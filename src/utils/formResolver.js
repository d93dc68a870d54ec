/** Turns a reader that gives `{ values, errors }` into a resolver for react-hook-form. */
export const formResolver = (read) => (form) => {
  const { values, errors } = read(form);
  const problems = Object.entries(errors).map(([field, message]) => [field, { message }]);
  return { values: problems.length > 0 ? {} : values, errors: Object.fromEntries(problems) };
};
