CREATE SEQUENCE "public"."catalog_ids" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1;--> statement-breakpoint
CREATE TABLE "amc_contracts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"plan_id" uuid NOT NULL,
	"plan_name" text NOT NULL,
	"price" numeric(14, 2) NOT NULL,
	"payout_pct" numeric(5, 2) NOT NULL,
	"seller_id" uuid NOT NULL,
	"customer_name" text NOT NULL,
	"customer_mobile" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"payment_mode" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"cancelled_at" timestamp with time zone,
	"cancel_reason" text
);
--> statement-breakpoint
CREATE TABLE "amc_plans" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"months" integer NOT NULL,
	"price" numeric(14, 2) NOT NULL,
	"payout_pct" numeric(5, 2) NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "audit_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid NOT NULL,
	"subject" text NOT NULL,
	"label" text NOT NULL,
	"created" boolean NOT NULL,
	"changes" jsonb NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"used_generation" integer DEFAULT 0 NOT NULL,
	"refreshed_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "branches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"address" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "catalog_state" (
	"stamp" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "models" (
	"id" uuid PRIMARY KEY DEFAULT ('ca7a1090-0000-8000-8000-' || lpad(to_hex(nextval('catalog_ids')), 12, '0'))::uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"hp" numeric(6, 2) NOT NULL,
	"stage" integer NOT NULL,
	"phase" integer NOT NULL,
	"category" text NOT NULL,
	"warranty_months" integer DEFAULT 12 NOT NULL,
	"specs" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"image_url" text,
	CONSTRAINT "models_one_per_code" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "part_fits" (
	"part_id" uuid NOT NULL,
	"model_id" uuid NOT NULL,
	CONSTRAINT "part_fits_part_id_model_id_pk" PRIMARY KEY("part_id","model_id")
);
--> statement-breakpoint
CREATE TABLE "parts" (
	"id" uuid PRIMARY KEY DEFAULT ('ca7a1090-0000-8000-8000-' || lpad(to_hex(nextval('catalog_ids')), 12, '0'))::uuid NOT NULL,
	"code" text NOT NULL,
	"name" text NOT NULL,
	"price" numeric(14, 2) NOT NULL,
	"hsn" text,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "parts_one_per_code" UNIQUE("code")
);
--> statement-breakpoint
CREATE TABLE "flags" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"record_kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"entered_by" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"cleared_by" uuid,
	"cleared_at" timestamp with time zone,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "notices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "notices_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"label" text NOT NULL,
	"target_id" text,
	"created_at" timestamp with time zone NOT NULL,
	"read_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "photo_attachments" (
	"photo_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "photo_attachments_photo_id_record_id_pk" PRIMARY KEY("photo_id","record_id")
);
--> statement-breakpoint
CREATE TABLE "photo_contents" (
	"hash" text PRIMARY KEY NOT NULL,
	"full" "bytea" NOT NULL,
	"thumbnail" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"hash" text NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "news_posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "news_posts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"type" text NOT NULL,
	"title" jsonb NOT NULL,
	"body" jsonb NOT NULL,
	"pinned" boolean DEFAULT false NOT NULL,
	"roles" text[] NOT NULL,
	"published_at" timestamp with time zone NOT NULL,
	"withdrawn" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payouts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payouts_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"amc_contract_id" uuid NOT NULL,
	"partner_id" uuid NOT NULL,
	"amount" numeric(14, 2) NOT NULL,
	"status" text DEFAULT 'due' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	"paid_on" date,
	"paid_by" uuid,
	"reference" text
);
--> statement-breakpoint
CREATE TABLE "pump_events" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "pump_events_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"serial" text NOT NULL,
	"kind" text NOT NULL,
	"actor_id" uuid NOT NULL,
	"record_id" uuid,
	"reason" text,
	"details" jsonb,
	"changes" jsonb,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "serials" (
	"serial" text PRIMARY KEY NOT NULL,
	"model_id" uuid NOT NULL,
	"status" text DEFAULT 'in_stock' NOT NULL,
	"dealer_id" uuid,
	"sold_by" uuid,
	"customer_id" uuid,
	"sale_date" date,
	"mfg_date" date NOT NULL,
	"left_from" text,
	"replaced_by" text,
	"replacement_for" text
);
--> statement-breakpoint
CREATE TABLE "redemptions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "redemptions_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"points" integer NOT NULL,
	"note" text,
	"status" text DEFAULT 'open' NOT NULL,
	"remark" text,
	"created_at" timestamp with time zone NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "reward_entries" (
	"position" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "reward_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"points" integer NOT NULL,
	"reason" text NOT NULL,
	"cause" text,
	"ref_id" uuid NOT NULL,
	"scheme_id" uuid,
	"serial" text,
	"note" text,
	"adjusted_by" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reward_rules" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"event" text NOT NULL,
	"role" text NOT NULL,
	"model_category" text,
	"points" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reward_schemes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"event" text NOT NULL,
	"role" text,
	"model_category" text,
	"points" integer NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "reward_schemes_dates_in_order" CHECK (start_date <= end_date)
);
--> statement-breakpoint
CREATE TABLE "sales" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"seller_id" uuid NOT NULL,
	"seller_role" text NOT NULL,
	"mechanic_id" uuid,
	"customer_name" text NOT NULL,
	"customer_mobile" text NOT NULL,
	"sale_date" date NOT NULL,
	"invoice_no" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"reversed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "settings" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"company" jsonb DEFAULT '{}'::jsonb NOT NULL,
	"holds_test_logins" boolean DEFAULT false NOT NULL,
	CONSTRAINT "settings_one_row" CHECK ("settings"."only_row")
);
--> statement-breakpoint
CREATE TABLE "spare_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"number" integer GENERATED ALWAYS AS IDENTITY (sequence name "spare_orders_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1001 CACHE 1),
	"ss_id" uuid NOT NULL,
	"complaint_id" uuid,
	"lines" jsonb NOT NULL,
	"status" text NOT NULL,
	"timeline" jsonb NOT NULL,
	"note" text,
	"remark" text,
	"docket_no" text,
	"carrier" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "spare_orders_one_per_number" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"login_id" text,
	"password_hash" text,
	"password_issued" boolean DEFAULT true NOT NULL,
	"name" text NOT NULL,
	"mobile" text NOT NULL,
	"role" text NOT NULL,
	"branch_id" uuid NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"email" text,
	"gstin" text,
	"address" text,
	"dealer_id" uuid,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "warranties" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"serial" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"registered_by" uuid NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date NOT NULL,
	"months" integer NOT NULL,
	"bill_photo_url" text,
	"location" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"voided_at" timestamp with time zone,
	"origin_id" uuid
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"reply" json NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
ALTER TABLE "amc_contracts" ADD CONSTRAINT "amc_contracts_serial_serials_serial_fk" FOREIGN KEY ("serial") REFERENCES "public"."serials"("serial") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amc_contracts" ADD CONSTRAINT "amc_contracts_plan_id_amc_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."amc_plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "amc_contracts" ADD CONSTRAINT "amc_contracts_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_fits" ADD CONSTRAINT "part_fits_part_id_parts_id_fk" FOREIGN KEY ("part_id") REFERENCES "public"."parts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "part_fits" ADD CONSTRAINT "part_fits_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_serial_serials_serial_fk" FOREIGN KEY ("serial") REFERENCES "public"."serials"("serial") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_entered_by_users_id_fk" FOREIGN KEY ("entered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "flags" ADD CONSTRAINT "flags_cleared_by_users_id_fk" FOREIGN KEY ("cleared_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notices" ADD CONSTRAINT "notices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photo_attachments" ADD CONSTRAINT "photo_attachments_photo_id_photos_id_fk" FOREIGN KEY ("photo_id") REFERENCES "public"."photos"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_hash_photo_contents_hash_fk" FOREIGN KEY ("hash") REFERENCES "public"."photo_contents"("hash") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_amc_contract_id_amc_contracts_id_fk" FOREIGN KEY ("amc_contract_id") REFERENCES "public"."amc_contracts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_partner_id_users_id_fk" FOREIGN KEY ("partner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payouts" ADD CONSTRAINT "payouts_paid_by_users_id_fk" FOREIGN KEY ("paid_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pump_events" ADD CONSTRAINT "pump_events_serial_serials_serial_fk" FOREIGN KEY ("serial") REFERENCES "public"."serials"("serial") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pump_events" ADD CONSTRAINT "pump_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "serials" ADD CONSTRAINT "serials_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "serials" ADD CONSTRAINT "serials_dealer_id_users_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "serials" ADD CONSTRAINT "serials_sold_by_users_id_fk" FOREIGN KEY ("sold_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "serials" ADD CONSTRAINT "serials_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "redemptions" ADD CONSTRAINT "redemptions_decided_by_users_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_entries" ADD CONSTRAINT "reward_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_entries" ADD CONSTRAINT "reward_entries_scheme_id_reward_schemes_id_fk" FOREIGN KEY ("scheme_id") REFERENCES "public"."reward_schemes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reward_entries" ADD CONSTRAINT "reward_entries_adjusted_by_users_id_fk" FOREIGN KEY ("adjusted_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_serial_serials_serial_fk" FOREIGN KEY ("serial") REFERENCES "public"."serials"("serial") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_seller_id_users_id_fk" FOREIGN KEY ("seller_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sales" ADD CONSTRAINT "sales_mechanic_id_users_id_fk" FOREIGN KEY ("mechanic_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "spare_orders" ADD CONSTRAINT "spare_orders_ss_id_users_id_fk" FOREIGN KEY ("ss_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_branch_id_branches_id_fk" FOREIGN KEY ("branch_id") REFERENCES "public"."branches"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_dealer_id_users_id_fk" FOREIGN KEY ("dealer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warranties" ADD CONSTRAINT "warranties_serial_serials_serial_fk" FOREIGN KEY ("serial") REFERENCES "public"."serials"("serial") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warranties" ADD CONSTRAINT "warranties_customer_id_users_id_fk" FOREIGN KEY ("customer_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "warranties" ADD CONSTRAINT "warranties_registered_by_users_id_fk" FOREIGN KEY ("registered_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "amc_contracts_by_serial" ON "amc_contracts" USING btree ("serial","end_date");--> statement-breakpoint
CREATE INDEX "amc_contracts_by_seller" ON "amc_contracts" USING btree ("seller_id","created_at");--> statement-breakpoint
CREATE INDEX "amc_contracts_by_time" ON "amc_contracts" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "amc_contracts_by_end" ON "amc_contracts" USING btree ("end_date");--> statement-breakpoint
CREATE INDEX "amc_contracts_cancelled" ON "amc_contracts" USING btree ("created_at") WHERE cancelled_at is not null;--> statement-breakpoint
CREATE INDEX "amc_contracts_search" ON "amc_contracts" USING gin ("serial" gin_trgm_ops,"customer_name" gin_trgm_ops,"customer_mobile" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "audit_entries_by_subject" ON "audit_entries" USING btree ("subject","position");--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "branches_one_per_name" ON "branches" USING btree (lower("name"));--> statement-breakpoint
CREATE INDEX "part_fits_by_model" ON "part_fits" USING btree ("model_id");--> statement-breakpoint
CREATE INDEX "flags_by_serial" ON "flags" USING btree ("serial");--> statement-breakpoint
CREATE INDEX "flags_open_by_record" ON "flags" USING btree ("record_id") WHERE cleared_at is null;--> statement-breakpoint
CREATE INDEX "flags_open" ON "flags" USING btree ("created_at") WHERE cleared_at is null;--> statement-breakpoint
CREATE INDEX "notices_by_user" ON "notices" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "notices_unread" ON "notices" USING btree ("user_id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "news_posts_in_feed_order" ON "news_posts" USING btree ("pinned","published_at","position");--> statement-breakpoint
CREATE UNIQUE INDEX "payouts_one_per_contract" ON "payouts" USING btree ("amc_contract_id",(amount < 0));--> statement-breakpoint
CREATE INDEX "payouts_by_partner" ON "payouts" USING btree ("partner_id","created_at","position");--> statement-breakpoint
CREATE INDEX "payouts_by_time" ON "payouts" USING btree ("created_at","position");--> statement-breakpoint
CREATE INDEX "payouts_by_status" ON "payouts" USING btree ("status","created_at","position");--> statement-breakpoint
CREATE INDEX "payouts_due" ON "payouts" USING btree ("partner_id","amount") WHERE status = 'due';--> statement-breakpoint
CREATE INDEX "pump_events_by_serial" ON "pump_events" USING btree ("serial","position");--> statement-breakpoint
CREATE INDEX "serials_by_dealer" ON "serials" USING btree ("dealer_id","status","serial");--> statement-breakpoint
CREATE INDEX "serials_by_customer" ON "serials" USING btree ("customer_id") WHERE customer_id is not null;--> statement-breakpoint
CREATE INDEX "serials_by_status" ON "serials" USING btree ("status","serial");--> statement-breakpoint
CREATE INDEX "serials_by_model" ON "serials" USING btree ("model_id","serial");--> statement-breakpoint
CREATE INDEX "serials_dispatched" ON "serials" USING btree ("serial") WHERE status = 'in_stock' and dealer_id is not null;--> statement-breakpoint
CREATE INDEX "serials_search" ON "serials" USING gin ("serial" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "redemptions_in_order" ON "redemptions" USING btree ("position");--> statement-breakpoint
CREATE INDEX "redemptions_by_user" ON "redemptions" USING btree ("user_id","position");--> statement-breakpoint
CREATE INDEX "redemptions_by_status" ON "redemptions" USING btree ("status","position");--> statement-breakpoint
CREATE INDEX "reward_entries_by_user" ON "reward_entries" USING btree ("user_id","created_at","position","points");--> statement-breakpoint
CREATE INDEX "reward_entries_by_time" ON "reward_entries" USING btree ("created_at","position");--> statement-breakpoint
CREATE INDEX "reward_entries_by_record" ON "reward_entries" USING btree ("ref_id");--> statement-breakpoint
CREATE INDEX "reward_entries_by_scheme" ON "reward_entries" USING btree ("scheme_id","created_at","position") WHERE scheme_id is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "reward_rules_one_active" ON "reward_rules" USING btree ("event","role",lower(coalesce(model_category, ''))) WHERE active;--> statement-breakpoint
CREATE UNIQUE INDEX "reward_schemes_one_per_name" ON "reward_schemes" USING btree (lower("name"));--> statement-breakpoint
CREATE UNIQUE INDEX "sales_one_live_per_serial" ON "sales" USING btree ("serial") WHERE reversed_at is null;--> statement-breakpoint
CREATE INDEX "sales_by_serial" ON "sales" USING btree ("serial");--> statement-breakpoint
CREATE INDEX "sales_by_date" ON "sales" USING btree ("sale_date","created_at");--> statement-breakpoint
CREATE INDEX "sales_by_seller" ON "sales" USING btree ("seller_id","sale_date");--> statement-breakpoint
CREATE INDEX "sales_by_mechanic" ON "sales" USING btree ("mechanic_id","sale_date") WHERE mechanic_id is not null;--> statement-breakpoint
CREATE INDEX "sales_by_buyer_mobile" ON "sales" USING btree ("customer_mobile");--> statement-breakpoint
CREATE INDEX "sales_by_buyer_name" ON "sales" USING gin ("customer_name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "spare_orders_by_station" ON "spare_orders" USING btree ("ss_id","number");--> statement-breakpoint
CREATE INDEX "spare_orders_by_status" ON "spare_orders" USING btree ("status","number");--> statement-breakpoint
CREATE INDEX "spare_orders_by_complaint" ON "spare_orders" USING btree ("complaint_id");--> statement-breakpoint
CREATE INDEX "spare_orders_waiting" ON "spare_orders" USING btree ("number") WHERE spare_orders.status in ('submitted', 'approved');--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_per_login" ON "users" USING btree ("login_id");--> statement-breakpoint
CREATE UNIQUE INDEX "users_one_customer_per_mobile" ON "users" USING btree ("mobile") WHERE role = 'customer';--> statement-breakpoint
CREATE INDEX "users_by_mobile" ON "users" USING btree ("mobile");--> statement-breakpoint
CREATE INDEX "users_by_role" ON "users" USING btree ("role","name","id");--> statement-breakpoint
CREATE INDEX "users_by_name" ON "users" USING btree ("name","id");--> statement-breakpoint
CREATE INDEX "users_by_branch" ON "users" USING btree ("branch_id","name","id");--> statement-breakpoint
CREATE INDEX "users_deactivated" ON "users" USING btree ("name","id") WHERE not active;--> statement-breakpoint
CREATE INDEX "users_search" ON "users" USING gin ("name" gin_trgm_ops,"login_id" gin_trgm_ops,"mobile" gin_trgm_ops);--> statement-breakpoint
CREATE UNIQUE INDEX "warranties_one_live_per_serial" ON "warranties" USING btree ("serial") WHERE voided_at is null;--> statement-breakpoint
CREATE INDEX "warranties_by_serial" ON "warranties" USING btree ("serial");--> statement-breakpoint
CREATE INDEX "warranties_by_start" ON "warranties" USING btree ("start_date","created_at");--> statement-breakpoint
CREATE INDEX "warranties_by_customer" ON "warranties" USING btree ("customer_id","created_at");--> statement-breakpoint
CREATE INDEX "warranties_by_registrar" ON "warranties" USING btree ("registered_by","created_at");