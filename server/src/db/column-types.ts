import pg from 'pg';

const { builtins } = pg.types;
const dateArray = 1182;
const textArray = 1009;

export const columnTypes = new pg.TypeOverrides();
columnTypes.setTypeParser(builtins.DATE, String);
columnTypes.setTypeParser(dateArray, pg.types.getTypeParser(textArray as number));
columnTypes.setTypeParser(builtins.TIMESTAMPTZ, (text) => new Date(text).toISOString());
columnTypes.setTypeParser(builtins.INT8, Number);
columnTypes.setTypeParser(builtins.NUMERIC, Number);
