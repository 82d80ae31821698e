import {getTableColumns, sql} from 'drizzle-orm';
import {parts} from './catalog.tables';

/** Selects a part with the models that it fits. */
export const partColumns = {
  ...getTableColumns(parts),
  // As JSON, which the driver parses many times faster than an array.
  modelIds: sql<
    string[]
  >`to_json(array(select model_id from part_fits where part_id = parts.id order by model_id))`,
};
