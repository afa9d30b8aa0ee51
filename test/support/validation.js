/** Lists the dotted path of each issue that schema finds in value. */
export const listErrorPaths = (schema, value) =>
  schema.safeParse(value).error?.issues.map(({ path }) => path.join('.')) ?? [];
