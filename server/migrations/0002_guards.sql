-- Rules that Drizzle's table definitions cannot express.
-- The collation keeps lookups by serial off this index, which is slower than their B-tree.
ALTER TABLE amc_contracts ADD CONSTRAINT amc_contracts_no_overlap
  EXCLUDE USING gist (serial COLLATE "C" WITH =, daterange(start_date, end_date, '[]') WITH &&)
  WHERE (cancelled_at IS NULL);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME;
END
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON reward_entries EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON pump_events EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries EXECUTE FUNCTION refuse_change();

-- Servers keep the catalog in memory and compare this stamp on every request.
-- It is taken before the write, so that writers queue here and cannot deadlock on rows.
INSERT INTO catalog_state DEFAULT VALUES;
CREATE FUNCTION restamp_catalog() RETURNS trigger LANGUAGE plpgsql AS
  $$ BEGIN UPDATE catalog_state SET stamp = DEFAULT; RETURN NULL; END $$;
CREATE TRIGGER restamp BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON models EXECUTE FUNCTION restamp_catalog();
CREATE TRIGGER restamp BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON parts EXECUTE FUNCTION restamp_catalog();
CREATE TRIGGER restamp BEFORE INSERT OR UPDATE OR DELETE OR TRUNCATE ON part_fits EXECUTE FUNCTION restamp_catalog();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON complaint_events EXECUTE FUNCTION refuse_change();
CREATE TRIGGER final_once_approved BEFORE UPDATE OR DELETE ON invoices
  FOR EACH ROW WHEN (OLD.status = 'approved') EXECUTE FUNCTION refuse_change();
