import { CamelCasePlugin, type PluginTransformResultArgs, type QueryResult, type UnknownRow } from 'kysely';

/**
 * Kysely builds each row a key at a time. Past about 16 keys, that makes V8 keep it as a dictionary, which is several
 * times slower to copy and to send. Rows that start as copies of a blank one stay fast.
 */
export class CamelCaseRows extends CamelCasePlugin {
  override async transformResult({ result }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((column) => ({
      column,
      name: this.camelCase(column),
    }));
    const blank: UnknownRow = Object.fromEntries(columns.map(({ name }) => [name, null]));
    const rows = result.rows.map((stored) => {
      const row = { ...blank };
      for (const { column, name } of columns) {
        const value = stored[column];
        const mayNest = typeof value === 'object' && value !== null && !(value instanceof Date);
        row[name] = mayNest ? this.mapRow({ value }).value : value;
      }
      return row;
    });
    return { ...result, rows };
  }
}
