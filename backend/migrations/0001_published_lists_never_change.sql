CREATE FUNCTION "refuse_price_list_change"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION 'A published price list never changes. Publish a new version instead.';
END
$$;
--> statement-breakpoint
CREATE TRIGGER "price_lists_never_change"
	BEFORE UPDATE OR DELETE OR TRUNCATE ON "price_lists"
	FOR EACH STATEMENT EXECUTE FUNCTION "refuse_price_list_change"();
